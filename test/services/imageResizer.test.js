import {nativeModules} from '../native/support/nativeModules';
import {createImageResizer} from '../../services/imageResizer';
import {CACHE_URI} from '../native/support/createFakeFileSystem';

const resizeImage = () =>
    createImageResizer().resizeImage({uri: 'file:///a.heic', maxSidePx: 1600, quality: 0.8});

it('only scales down, to a JPEG without metadata, with quality as a percentage', async () => {
    const expectedArguments = {
        uri: 'file:///a.heic',
        width: 1600,
        height: 1600,
        format: 'JPEG',
        quality: 80,
        mode: 'contain',
        onlyScaleDown: true,
        rotation: 0,
        outputPath: null,
        keepMeta: false
    };

    await resizeImage();

    expect(nativeModules.ImageResizer.createResizedImage).toHaveBeenCalledWith(
        ...Object.values(expectedArguments)
    );
});

it("resolves with the output's URI and size", async () => {
    expect(await resizeImage()).toEqual({uri: `${CACHE_URI}/resized.jpg`, byteCount: 400_000});
});
