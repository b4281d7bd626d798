import {PermissionDeniedError} from '../../services/errors';
import {fetchBlob} from './fetchBlob';

const CAMERA_PICTURES = ['tyres', 'appliance', 'rubble', 'sofa', 'bags', 'barrels'];

export const createPictureSequence = () => {
    let index = 0;
    return () => `/pictures/${CAMERA_PICTURES[index++ % CAMERA_PICTURES.length]}.jpg`;
};

const chooseFiles = ({multiple}) =>
    new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            accept: 'image/*',
            multiple,
            onchange: () => resolve([...input.files]),
            oncancel: () => resolve([])
        });
        input.click();
    });

export const createFakeGallery = simulator => ({
    pickPhotos: async ({limit}) => {
        if (simulator.getState().photoLibraryPermission === 'denied') {
            throw new PermissionDeniedError('photo library access is denied');
        }
        const files = await chooseFiles({multiple: limit > 1});
        return files.slice(0, limit).map(file => ({uri: URL.createObjectURL(file)}));
    }
});

export const createFakeImageResizer = () => ({
    resizeImage: async ({uri, maxSidePx, quality}) => {
        const bitmap = await createImageBitmap(await fetchBlob(uri));
        const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
        const canvas = new OffscreenCanvas(
            Math.round(bitmap.width * scale),
            Math.round(bitmap.height * scale)
        );
        canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
        const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
        return {uri: URL.createObjectURL(blob), byteCount: blob.size};
    }
});
