import {screen} from '@testing-library/react-native';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {rejectCall} from './createTestRuntime';

it('shows the launch screen while storage is being read', async () => {
    const app = createTestApp();
    app.services.storage.queue.getAllKeys = () => new Promise(() => {});

    await app.launch();

    expect(screen.getByRole('heading', {name: 'Greenpin'})).toBeOnTheScreen();
});

it('starts without a network connection', async () => {
    const app = createTestApp({isSignedIn: true, device: {isAirplaneMode: true}});

    await app.launch();

    expect(getRouteName()).toBe('Map');
});

it('starts with an unreadable query cache', async () => {
    const app = createTestApp();
    console.error.mockImplementation(() => {});
    console.warn.mockImplementation(() => {});
    app.services.storage.cache.getItem = async () => '{"clientState":';

    await app.launch();

    expect(getRouteName()).toBe('Map');
});

it.each([
    ['connectivity', 'checkOnline'],
    ['files', 'listPhotos'],
    ['keychain', 'readSecret'],
    ['keychain', 'writeSecret']
])('starts although %s.%s rejects', async (serviceName, methodName) => {
    const app = createTestApp({isSignedIn: true});
    app.services[serviceName][methodName] = rejectCall;

    await app.launch();

    expect(getRouteName()).toBe('Map');
});

it('starts although the first install id cannot be stored', async () => {
    const app = createTestApp();
    console.error.mockImplementation(() => {});
    app.services.storage.settings.items.clear();
    app.services.storage.settings.setItem = rejectCall;

    await app.launch();

    expect(getRouteName()).toBe('Onboarding');
});

it('starts again from the crash screen after a failed start', async () => {
    const app = createTestApp();
    console.error.mockImplementation(() => {});
    jest.spyOn(app.services.storage.queue, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
    await app.launch();

    await pressControl('Restart');

    expect(getRouteName()).toBe('Map');
});

it('clears a keychain that survived a reinstall', async () => {
    const app = createTestApp({isSignedIn: true});
    await app.services.storage.settings.removeItem('installId');

    await app.launch();

    expect(await app.services.keychain.readSecret()).toBeNull();
});

it('stores a refreshed token at launch', async () => {
    const app = createTestApp({isSignedIn: true});

    await app.launch();

    const {token} = JSON.parse(await app.services.keychain.readSecret());
    expect(token).toBe([...app.server.usersByToken.keys()][1]);
});

it('opens Sign-in when the stored token is refused', async () => {
    const app = createTestApp({isSignedIn: true});
    app.server.usersByToken.clear();

    await app.launch();

    expect(getRouteName()).toBe('SignIn');
});
