import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';
import CameraView from '../../services/CameraView';

jest.mock('react-native-vision-camera', () => require('../native/support/visionCamera'));

const renderCamera = ({isActive = true} = {}) => {
    const props = {ref: createRef(), onReady: jest.fn(), onUnavailable: jest.fn()};
    render(<CameraView {...props} isActive={isActive} />);
    return props;
};

it('captures JPEG instead of the native format', () => {
    renderCamera();

    expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({containerFormat: 'jpeg'}));
});

it('converts the captured path to a file URI', async () => {
    const {ref} = renderCamera();

    expect(await ref.current.capturePhoto()).toEqual({
        uri: 'file:///private/var/mobile/Green%20pin/tmp/camera.jpeg'
    });
});

it('is ready once the session has started', () => {
    expect(renderCamera().onReady).toHaveBeenCalledTimes(1);
});

it('starts no session while inactive', () => {
    expect(renderCamera({isActive: false}).onReady).not.toHaveBeenCalled();
});

it('is unavailable on a device without a back camera', () => {
    const {onUnavailable} = renderCamera();

    fireEvent(screen.getByTestId('camera'), 'error', new Error('No CameraDevice exists'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
});
