import {act, fireEvent, fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../../App';
import {createSimulator} from '../../dev/fakes/createSimulator';
import {navigationRef} from '../../routes';
import {createFakeServices} from '../fakes/createFakeServices';
import {createStandInServer} from '../standInServer/createStandInServer';
import {buildStoredSettings} from './buildStoredSettings';

const SETTLE_ROUND_COUNT = 3;

export const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Completes chains of render, request and render; act() renders only once, when it ends. */
export const settleUpdates = async () => {
    for (let round = 0; round < SETTLE_ROUND_COUNT; round++) {
        await advanceTime(1);
    }
};

/** Presses the control with the accessible name, once it is on the screen. */
export const pressControl = async (name, role = 'button') => {
    await fireEventAsync.press(await screen.findByRole(role, {name}));
    await settleUpdates();
};

/** Both presses arrive before the next render, so no disabled prop can stop the second. */
export const doubleTapControl = async name => {
    const button = await screen.findByRole('button', {name});
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await settleUpdates();
};

export const enterText = async (label, text) => {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
    await settleUpdates();
};

export const getRouteName = () => navigationRef.getCurrentRoute().name;

export const navigateTo = async (routeName, params) => {
    await act(async () => navigationRef.navigate(routeName, params));
    await settleUpdates();
};

/**
 * Prepares the whole app on fakes, a stand-in server and fake timers. Arrange app.server and
 * app.services, then call app.launch.
 *
 * @param {object} [options]
 * @param {object} [options.device] Fields of the simulator's state.
 * @param {object} [options.settings] Fields of the settings slice.
 * @param {boolean} [options.isSignedIn] Signs in as app.user.
 * @param {number} [options.fontScale]
 */
export const createTestApp = ({device, settings, isSignedIn = false, fontScale = 1} = {}) => {
    jest.useFakeTimers({now: new Date(2027, 0, 8, 12)});
    const metrics = {width: 390, height: 844, scale: 3, fontScale};
    Dimensions.set({window: metrics, screen: metrics});

    const simulator = createSimulator(device);
    const server = createStandInServer();
    const services = createFakeServices(simulator, server);
    for (const [key, value] of Object.entries(buildStoredSettings(settings))) {
        services.storage.settings.setItem(key, value);
    }
    const user = isSignedIn ? server.addUser() : null;
    if (user) {
        services.keychain.writeSecret(JSON.stringify(server.createSession(user)));
    }

    const launchApp = async (routeName, params) => {
        await renderAsync(<App services={services} />);
        await settleUpdates();
        if (routeName) {
            await navigateTo(routeName, params);
        }
    };

    return {
        server,
        services,
        user,
        launch: launchApp,
        /** Ends the process, after the throttled cache write, and launches on the same storage. */
        restart: async (routeName, params) => {
            await advanceTime(2_000);
            await screen.unmountAsync();
            await launchApp(routeName, params);
        },
        setDevice: async fields => {
            await act(async () => simulator.setState(fields));
            await settleUpdates();
        }
    };
};
