import {deleteTemporaryFiles} from './deleteTemporaryFiles';

const MAX_SIDE_PX = 1600;
const MAX_BYTE_COUNT = 1_500_000;
const QUALITIES = [0.8, 0.7, 0.6, 0.5, 0.35, 0.2];

/**
 * Writes a temporary JPEG at the highest of QUALITIES that fits MAX_BYTE_COUNT, and resolves with
 * its URI. sourceUri is a temporary file too, and is deleted whatever the outcome.
 *
 * @param {import('../services/types').Services} services
 */
export const compressPhoto = async ({imageResizer, files}, sourceUri) => {
    const obsoleteUris = [sourceUri];
    try {
        for (const quality of QUALITIES) {
            const options = {uri: sourceUri, maxSidePx: MAX_SIDE_PX, quality};
            const {uri, byteCount} = await imageResizer.resizeImage(options);
            if (byteCount <= MAX_BYTE_COUNT) {
                return uri;
            }
            obsoleteUris.push(uri);
        }
        throw new Error(`photo exceeds ${MAX_BYTE_COUNT} bytes at every quality`);
    } finally {
        deleteTemporaryFiles(files, obsoleteUris);
    }
};
