import './removePolyfills';
import {nativeModules} from './nativeModules';
import {serveRequests} from './networking';
import '@rnmapbox/maps/setup-jest';
import {fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {createStorage} from '../../../services/storage';
import {createStandInServer} from '../../standInServer/createStandInServer';
import {buildStoredSettings} from '../../support/buildStoredSettings';
import {settleUpdates} from '../../support/createTestApp';

jest.mock('react-native-vision-camera', () => require('./visionCamera'));

// The library's own mock omits two event types that its native modules export.
Object.assign(nativeModules.RNMBXModule.EventTypes, {
    CameraChanged: 'camerachanged',
    MapLoadingError: 'maploadingerror'
});

const SAFE_AREA = {
    insets: {top: 47, right: 0, bottom: 34, left: 0},
    frame: {x: 0, y: 0, width: 390, height: 844}
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

const forwardRequest = (server, {method, url, headers, data}) => {
    const {pathname, searchParams} = new URL(url);
    return server.httpAdapter({
        method: method.toLowerCase(),
        url: pathname,
        params: Object.fromEntries(searchParams),
        headers: {Authorization: headers.authorization},
        data: data.string ?? data.formData
    });
};

/**
 * Runs index.js after onboarding, and renders the component that it registers. A module runs
 * once per test file, so all tests of a file must pass the same variables.
 *
 * @param {Object<string, string>} variables The contents of .env.
 */
export const launchPhoneApp = async variables => {
    jest.useFakeTimers();
    const server = createStandInServer();
    const requests = serveRequests(request => forwardRequest(server, request));
    for (const [key, value] of Object.entries(buildStoredSettings())) {
        await createStorage().settings.setItem(key, value);
    }
    nativeModules.RNCConfigModule.getConfig = () => ({config: variables});

    require('../../../index');
    const [, provideComponent] = registerComponent.mock.lastCall;
    const PhoneApp = provideComponent();
    await renderAsync(<PhoneApp />);
    await fireEventAsync(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
        nativeEvent: SAFE_AREA
    });
    await settleUpdates();
    return {server, requests};
};
