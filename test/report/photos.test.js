import {screen} from '@testing-library/react-native';
import {PermissionDeniedError} from '../../services/errors';
import {getRouteName, pressControl} from '../support/createTestApp';
import {launchReportForm, submitReport, takePhoto} from './support';

const COMPRESSED_PHOTO = {uri: 'file:///cache/compressed.jpg', byteCount: 1};
const BOTH_DENIED = {cameraPermission: 'denied', photoLibraryPermission: 'denied'};

const queryButton = name => screen.queryByRole('button', {name});

describe('adding photos', () => {
    it('offers no source after three photos', async () => {
        await launchReportForm();

        await takePhoto();
        await takePhoto();
        await takePhoto();

        expect(screen.getByText('3 of 3')).toBeOnTheScreen();
        expect(queryButton(/Camera|Gallery/)).toBeNull();
    });

    it('limits the gallery to the remaining count', async () => {
        const app = await launchReportForm();
        await takePhoto();

        await pressControl('Gallery');

        expect(app.services.gallery.pickPhotos).toHaveBeenCalledWith({limit: 2});
    });

    it('asks to check the pin after a gallery photo', async () => {
        await launchReportForm();

        await pressControl('Gallery');

        expect(screen.getByText(/Check that the pin is on the dump/)).toBeOnTheScreen();
    });

    it('removes a photo', async () => {
        await launchReportForm();
        await takePhoto();

        await pressControl('Remove photo 1');

        expect(screen.getByText('0 of 3')).toBeOnTheScreen();
    });

    it('disables Submit while a photo is being compressed', async () => {
        const app = await launchReportForm();
        app.services.imageResizer.resizeImage.mockReturnValue(new Promise(() => {}));

        await takePhoto();

        expect(screen.getByLabelText('Preparing photo')).toBeOnTheScreen();
        expect(queryButton('Submit')).toBeDisabled();
    });

    it('reports an unreadable image and keeps the others', async () => {
        const {services} = await launchReportForm();
        services.gallery.pickPhotos.mockResolvedValue([{uri: 'file:///a'}, {uri: 'file:///b'}]);
        services.imageResizer.resizeImage.mockRejectedValueOnce(new Error('decoding failed'));

        await pressControl('Gallery');

        expect(screen.getByRole('alert', {name: /could not be read/})).toBeOnTheScreen();
        expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    });
});

describe('the compressed file', () => {
    const launchWithDeletionSpy = async () => {
        const {services} = await launchReportForm();
        services.imageResizer.resizeImage.mockResolvedValue(COMPRESSED_PHOTO);
        return jest.spyOn(services.files, 'deleteTemporaryFile');
    };

    it('stays while the form is open', async () => {
        const deleteTemporaryFile = await launchWithDeletionSpy();

        await takePhoto();

        expect(deleteTemporaryFile).not.toHaveBeenCalledWith(COMPRESSED_PHOTO.uri);
    });

    it('is deleted after Submit', async () => {
        const deleteTemporaryFile = await launchWithDeletionSpy();

        await submitReport();

        expect(deleteTemporaryFile).toHaveBeenCalledWith(COMPRESSED_PHOTO.uri);
    });

    it('is deleted after Discard', async () => {
        const deleteTemporaryFile = await launchWithDeletionSpy();
        await takePhoto();
        await pressControl('Close');

        await pressControl('Discard');

        expect(deleteTemporaryFile).toHaveBeenCalledWith(COMPRESSED_PHOTO.uri);
    });
});

describe('permissions', () => {
    it('opens the camera once its permission is granted', async () => {
        await launchReportForm({device: {cameraPermission: 'undetermined'}});

        await pressControl('Camera');

        expect(getRouteName()).toBe('Camera');
    });

    it('explains a refused camera request', async () => {
        const app = await launchReportForm({device: {cameraPermission: 'undetermined'}});
        app.services.permissions.requestPermission = async () => 'denied';

        await pressControl('Camera');

        expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    });

    it('explains a refusal by the gallery', async () => {
        const app = await launchReportForm();
        app.services.gallery.pickPhotos.mockRejectedValue(new PermissionDeniedError());

        await pressControl('Gallery');

        expect(screen.getByText(/Photo library access is off/)).toBeOnTheScreen();
    });

    it.each([
        ['Gallery', {cameraPermission: 'denied'}],
        ['Camera', {photoLibraryPermission: 'denied'}]
    ])('offers only %s with %j', async (expectedName, device) => {
        await launchReportForm({device});

        expect(screen.getAllByRole('button', {name: /Camera|Gallery/})).toHaveLength(1);
        expect(queryButton(expectedName)).toBeOnTheScreen();
    });

    it('replaces the form with a link to system settings when both are denied', async () => {
        const app = await launchReportForm({device: BOTH_DENIED});

        await pressControl('Open settings');

        expect(queryButton('Submit')).toBeNull();
        expect(app.services.permissions.openSettings).toHaveBeenCalled();
    });

    it('shows the form on return from system settings with a permission', async () => {
        const app = await launchReportForm({device: BOTH_DENIED});
        await app.setDevice({isForeground: false, cameraPermission: 'granted'});

        await app.setDevice({isForeground: true});

        expect(queryButton('Camera')).toBeOnTheScreen();
    });
});
