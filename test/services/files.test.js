import {nativeModules} from '../native/support/nativeModules';
import {createFiles} from '../../services/files';
import {CACHE_URI, DIRECTORIES} from '../native/support/createFakeFileSystem';

const {CachesDirectoryPath, DocumentDirectoryPath} = DIRECTORIES;
const PHOTO_PATH = `${DocumentDirectoryPath}/photos/a.jpg`;

const fileSystem = nativeModules.ReactNativeFs;
const files = createFiles();

describe('queued photos', () => {
    it.each([
        ['file:///tmp/skl%C3%A1dka%20%231.jpg', '/tmp/skládka #1.jpg'],
        ['content://media/image%3A7', 'content://media/image%3A7']
    ])('copies %s into app storage', async (sourceUri, nativePath) => {
        fileSystem.contents.set(nativePath, 'photo');

        await files.storePhoto(sourceUri, 'a.jpg');

        expect(fileSystem.contents.get(PHOTO_PATH)).toBe('photo');
    });

    it('overwrites the copy of an earlier attempt', async () => {
        fileSystem.contents.set(PHOTO_PATH, 'old').set('/tmp/new.jpg', 'new');

        await files.storePhoto('file:///tmp/new.jpg', 'a.jpg');

        expect(fileSystem.contents.get(PHOTO_PATH)).toBe('new');
    });

    it('excludes their directory from backups', async () => {
        await files.listPhotos();

        expect(fileSystem.mkdir).toHaveBeenCalledWith(`${DocumentDirectoryPath}/photos`, {
            NSURLIsExcludedFromBackupKey: true
        });
    });

    it('lists none on a fresh install', async () => {
        expect(await files.listPhotos()).toEqual([]);
    });

    it('deletes a photo by file name', async () => {
        fileSystem.contents.set(PHOTO_PATH, 'a').set(`${DocumentDirectoryPath}/photos/b.jpg`, 'b');

        await files.deletePhoto('a.jpg');

        expect(await files.listPhotos()).toEqual(['b.jpg']);
    });

    it('accepts the deletion of a missing photo', async () => {
        await expect(files.deletePhoto('a.jpg')).resolves.toBeUndefined();
    });

    it('builds an upload part with a percent-encoded uri, a name and a type', async () => {
        fileSystem.contents.set(PHOTO_PATH, 'photo');

        expect(await files.createUploadPart('a.jpg')).toEqual({
            uri: 'file:///var/mobile/Green%20pin/Documents/photos/a.jpg',
            name: 'a.jpg',
            type: 'image/jpeg'
        });
    });

    it('builds no upload part for a missing photo', async () => {
        expect(await files.createUploadPart('a.jpg')).toBeNull();
    });
});

describe('temporary files', () => {
    const BYTE_ORDER_MARK = Uint8Array.of(0xef, 0xbb, 0xbf).buffer;

    it('writes the bytes unchanged', async () => {
        await files.writeTemporaryFile('dumps.csv', BYTE_ORDER_MARK);

        expect(fileSystem.contents.get(`${CachesDirectoryPath}/dumps.csv`)).toBe('77u/');
    });

    it('resolves with a URI in the cache directory', async () => {
        expect(await files.writeTemporaryFile('dumps.csv', BYTE_ORDER_MARK)).toBe(
            `${CACHE_URI}/dumps.csv`
        );
    });

    it.each([
        `${CachesDirectoryPath}/a.jpg`,
        '/private/var/mobile/Green pin/tmp/a.jpg',
        '/var/mobile/Green pin/tmp/a.jpg'
    ])('deletes %s', async path => {
        fileSystem.contents.set(path, 'photo');

        await files.deleteTemporaryFile(`file://${encodeURI(path)}`);

        expect(fileSystem.contents.has(path)).toBe(false);
    });

    it.each([
        ['file:///DCIM/a.jpg', '/DCIM/a.jpg'],
        ['content://media/7', 'content://media/7'],
        [CACHE_URI, CachesDirectoryPath],
        [`${CACHE_URI}/`, `${CachesDirectoryPath}/`],
        [`${CACHE_URI}/.`, `${CachesDirectoryPath}/.`],
        [`${CACHE_URI}2/a.jpg`, `${CachesDirectoryPath}2/a.jpg`],
        [`${CACHE_URI}/%2E%2E/a.jpg`, `${CachesDirectoryPath}/../a.jpg`]
    ])('keeps %s, which is not inside a temporary directory', async (uri, path) => {
        fileSystem.contents.set(path, 'photo');

        await files.deleteTemporaryFile(uri);

        expect(fileSystem.contents.has(path)).toBe(true);
    });

    it('accepts the deletion of a missing file', async () => {
        await expect(files.deleteTemporaryFile(`${CACHE_URI}/a.jpg`)).resolves.toBeUndefined();
    });
});
