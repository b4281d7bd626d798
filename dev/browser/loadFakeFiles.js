import * as database from 'idb-keyval';
import {throwIfStorageFull} from '../fakes/deviceFakes';
import {fetchBlob} from './fetchBlob';

/** Keeps photos in IndexedDB, so that they survive a reload. URIs are object URLs. */
export const loadFakeFiles = async simulator => {
    const entries = await database.entries();
    const photoUris = new Map(entries.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

    return {
        storePhoto: async (sourceUri, fileName) => {
            throwIfStorageFull(simulator);
            const blob = await fetchBlob(sourceUri);
            await database.set(fileName, blob);
            photoUris.set(fileName, URL.createObjectURL(blob));
        },
        getPhotoUri: fileName => photoUris.get(fileName),
        listPhotos: () => database.keys(),
        deletePhoto: fileName => database.del(fileName),
        createUploadPart: async fileName => (await database.get(fileName)) ?? null,
        writeTemporaryFile: async (fileName, bytes) => {
            throwIfStorageFull(simulator);
            return URL.createObjectURL(new File([bytes], fileName));
        },
        deleteTemporaryFile: async uri => URL.revokeObjectURL(uri)
    };
};
