import ImageResizer from '@bam.tech/react-native-image-resizer';

const ROTATION_DEGREES = 0;
const CACHE_OUTPUT_PATH = null;
const KEEP_METADATA = false;

/** @returns {import('./types').ImageResizer} */
export const createImageResizer = () => ({
    resizeImage: async ({uri, maxSidePx, quality}) => {
        const result = await ImageResizer.createResizedImage(
            uri,
            maxSidePx,
            maxSidePx,
            'JPEG',
            // createResizedImage takes quality as an integer percentage.
            Math.round(quality * 100),
            ROTATION_DEGREES,
            CACHE_OUTPUT_PATH,
            KEEP_METADATA,
            {mode: 'contain', onlyScaleDown: true}
        );
        return {uri: result.uri, byteCount: result.size};
    }
});
