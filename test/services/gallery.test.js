import {nativeModules} from '../native/support/nativeModules';
import {PermissionDeniedError} from '../../services/errors';
import {createGallery} from '../../services/gallery';

const picker = nativeModules.ImagePicker;

const pickPhotos = (response, limit = 2) => {
    picker.launchImageLibrary.mockImplementation((options, respond) => respond(response));
    return createGallery().pickPhotos({limit});
};

it('opens the picker for photos only, without the metadata that needs a permission', async () => {
    await pickPhotos({assets: []});

    expect(picker.launchImageLibrary.mock.lastCall[0]).toMatchObject({
        mediaType: 'photo',
        selectionLimit: 2,
        includeExtra: false
    });
});

it('returns at most limit photos', async () => {
    const assets = [{uri: 'file:///a.jpg', type: 'image/jpg'}, {uri: 'file:///b.jpg'}];

    expect(await pickPhotos({assets}, 1)).toEqual([{uri: 'file:///a.jpg'}]);
});

it('opens no picker for a limit of 0', async () => {
    await pickPhotos({assets: []}, 0);

    expect(picker.launchImageLibrary).not.toHaveBeenCalled();
});

it('resolves with no photos when the user cancels', async () => {
    expect(await pickPhotos({didCancel: true})).toEqual([]);
});

it('translates errorCode permission to PermissionDeniedError', async () => {
    await expect(pickPhotos({errorCode: 'permission'})).rejects.toThrow(PermissionDeniedError);
});

it('rejects for any other errorCode', async () => {
    await expect(pickPhotos({errorCode: 'others'})).rejects.toThrow('errorCode others');
});
