import {screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {advanceTime, getRouteName, pressControl} from '../support/createTestApp';
import {launchReportForm, takePhoto} from './support';

const CAPTURE_DURATION_MS = 1_000;
const CAPTURED_URI = 'file:///cache/slow.jpg';

const captureSlowly = () =>
    new Promise(resolve => setTimeout(resolve, CAPTURE_DURATION_MS, {uri: CAPTURED_URI}));

const launchWithCapture = async capturePhoto => {
    const app = await launchReportForm();
    const {CameraView} = app.services;
    const StubCameraView = ({ref, ...props}) => {
        useImperativeHandle(ref, () => ({capturePhoto}));
        return <CameraView {...props} />;
    };
    app.services.CameraView = StubCameraView;
    return app;
};

it('disables the shutter during a capture', async () => {
    await launchWithCapture(captureSlowly);

    await takePhoto();

    expect(screen.getByRole('button', {name: 'Take photo'})).toBeDisabled();
});

it('allows another try after a failed capture', async () => {
    await launchWithCapture(() => Promise.reject(new Error('capture failed')));

    await takePhoto();

    expect(screen.getByRole('alert', {name: /could not be taken/})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Take photo'})).toBeEnabled();
});

it('deletes a photo that arrives after the camera was closed', async () => {
    const app = await launchWithCapture(captureSlowly);
    const deleteTemporaryFile = jest.spyOn(app.services.files, 'deleteTemporaryFile');
    await takePhoto();
    await pressControl('Close');

    await advanceTime(CAPTURE_DURATION_MS);

    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
    expect(deleteTemporaryFile).toHaveBeenCalledWith(CAPTURED_URI);
});

it('leads back to the form when there is no camera', async () => {
    await launchReportForm({device: {hasCamera: false}});
    await pressControl('Camera');

    await pressControl('Back to the form');

    expect(getRouteName()).toBe('Report');
});
