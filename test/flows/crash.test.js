import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';

it('restarts on Map after a screen has crashed', async () => {
    const app = createTestApp();
    console.error.mockImplementation(() => {});
    app.services.CameraView = () => {
        throw new Error('camera failed to render');
    };
    await app.launch('Report');
    await pressControl('Camera');

    await pressControl('Restart');

    expect(getRouteName()).toBe('Map');
});
