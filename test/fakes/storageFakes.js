import {throwIfStorageFull} from '../../dev/fakes/deviceFakes';

export const createFakeKeyValueStore = () => {
    const items = new Map();
    return {
        items,
        getItem: async key => items.get(key) ?? null,
        setItem: async (key, value) => {
            items.set(key, value);
        },
        removeItem: async key => {
            items.delete(key);
        },
        getAllKeys: async () => [...items.keys()]
    };
};

export const createFakeKeychain = () => {
    const store = createFakeKeyValueStore();
    return {
        readSecret: () => store.getItem('secret'),
        writeSecret: secret => store.setItem('secret', secret),
        clearSecret: () => store.removeItem('secret')
    };
};

/** photos maps a file name to its source URI, and temporaryFiles maps a URI to its bytes. */
export const createFakeFiles = simulator => {
    const files = {
        directory: 'file:///documents',
        photos: new Map(),
        temporaryFiles: new Map(),
        storePhoto: async (sourceUri, fileName) => {
            throwIfStorageFull(simulator);
            files.photos.set(fileName, sourceUri);
        },
        getPhotoUri: fileName => `${files.directory}/${fileName}`,
        listPhotos: async () => [...files.photos.keys()],
        deletePhoto: async fileName => {
            files.photos.delete(fileName);
        },
        createUploadPart: async fileName =>
            files.photos.has(fileName) ? files.getPhotoUri(fileName) : null,
        writeTemporaryFile: async (fileName, bytes) => {
            throwIfStorageFull(simulator);
            const uri = `file:///cache/${fileName}`;
            files.temporaryFiles.set(uri, bytes);
            return uri;
        },
        deleteTemporaryFile: async uri => {
            files.temporaryFiles.delete(uri);
        }
    };
    return files;
};
