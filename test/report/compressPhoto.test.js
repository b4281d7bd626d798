import {compressPhoto} from '../../utils/compressPhoto';

const SOURCE_URI = 'source.heic';

/** byteCounts are the sizes of successive outputs, whose URIs are "<quality>.jpg". */
const createServices = (...byteCounts) => ({
    files: {deleteTemporaryFile: jest.fn(async () => {})},
    imageResizer: {
        resizeImage: jest.fn(async ({quality}) => ({
            uri: `${quality}.jpg`,
            byteCount: byteCounts.shift() ?? Infinity
        }))
    }
});

it('starts at 1600 px and quality 0.8', async () => {
    const services = createServices(400_000);

    await compressPhoto(services, SOURCE_URI);

    expect(services.imageResizer.resizeImage.mock.calls).toEqual([
        [{uri: SOURCE_URI, maxSidePx: 1600, quality: 0.8}]
    ]);
});

it('lowers the quality until the file fits 1.5 MB', async () => {
    const services = createServices(2_000_000, 1_500_001, 1_500_000);

    expect(await compressPhoto(services, SOURCE_URI)).toBe('0.6.jpg');
});

it('deletes the source and the oversized outputs', async () => {
    const services = createServices(2_000_000, 400_000);

    await compressPhoto(services, SOURCE_URI);

    expect(services.files.deleteTemporaryFile.mock.calls).toEqual([[SOURCE_URI], ['0.8.jpg']]);
});

it('rejects a photo that fits at no quality', async () => {
    await expect(compressPhoto(createServices(), SOURCE_URI)).rejects.toThrow('1500000 bytes');
});
