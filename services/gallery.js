import {launchImageLibrary} from 'react-native-image-picker';
import {PermissionDeniedError} from './errors';

/** @returns {import('./types').Gallery} */
export const createGallery = () => ({
    pickPhotos: async ({limit}) => {
        // A selectionLimit of 0 means unlimited.
        if (limit < 1) {
            return [];
        }
        const result = await launchImageLibrary({mediaType: 'photo', selectionLimit: limit});
        if (result.errorCode === 'permission') {
            throw new PermissionDeniedError('photo library access is denied');
        }
        if (result.errorCode) {
            throw new Error(`launchImageLibrary failed with errorCode ${result.errorCode}`);
        }
        // Android's fallback picker, on phones without the photo picker, ignores selectionLimit.
        return (result.assets ?? []).slice(0, limit).map(({uri}) => ({uri}));
    }
});
