import * as FileSystem from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {convertToPath, convertToUri} from './fileUris';

const PHOTO_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/photos`;
const TEMPORARY_DIRECTORIES = [FileSystem.CachesDirectoryPath, FileSystem.TemporaryDirectoryPath];

const getPhotoPath = fileName => `${PHOTO_DIRECTORY}/${fileName}`;

const getPhotoUri = fileName => convertToUri(getPhotoPath(fileName));

const createPhotoDirectory = () =>
    FileSystem.mkdir(PHOTO_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});

// unlink rejects for a missing file.
const deleteFile = async path => {
    if (await FileSystem.exists(path)) {
        await FileSystem.unlink(path);
    }
};

// On iOS, /var is a link to /private/var, and libraries return either form.
const normalizePath = path =>
    path.replace(/^\/private\/var\//, '/var/').replace(/\/\.?(?=\/|$)/g, '');

const isTemporaryPath = path =>
    !path.split('/').includes('..') &&
    TEMPORARY_DIRECTORIES.some(directory =>
        normalizePath(path).startsWith(`${normalizePath(directory)}/`)
    );

/** @returns {import('./types').Files} */
export const createFiles = () => ({
    storePhoto: async (sourceUri, fileName) => {
        await createPhotoDirectory();
        // copyFile does not overwrite on iOS, and does not percent-decode on either platform.
        await deleteFile(getPhotoPath(fileName));
        await FileSystem.copyFile(convertToPath(sourceUri), getPhotoPath(fileName));
    },
    getPhotoUri,
    listPhotos: async () => {
        await createPhotoDirectory();
        return FileSystem.readdir(PHOTO_DIRECTORY);
    },
    deletePhoto: fileName => deleteFile(getPhotoPath(fileName)),
    createUploadPart: async fileName =>
        (await FileSystem.exists(getPhotoPath(fileName)))
            ? {uri: getPhotoUri(fileName), name: fileName, type: 'image/jpeg'}
            : null,
    writeTemporaryFile: async (fileName, bytes) => {
        // The only app directory that react-native-share's file provider exposes on Android.
        const path = `${FileSystem.CachesDirectoryPath}/${fileName}`;
        await FileSystem.writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64');
        return convertToUri(path);
    },
    deleteTemporaryFile: async uri => {
        const path = convertToPath(uri);
        // A picker can return the user's original photo instead of a copy.
        if (isTemporaryPath(path)) {
            await deleteFile(path);
        }
    }
});
