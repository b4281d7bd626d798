/**
 * Registers fakes of the libraries' native modules, so that the libraries' own JavaScript runs.
 * Import it before any adapter. Each test starts with new fakes.
 */

import {randomBytes} from 'node:crypto';
import {NativeModules, Platform} from 'react-native';
import {createFakeKeyValueStore} from '../../fakes/storageFakes';
import {CACHE_URI, createFakeFileSystem, DIRECTORIES} from './createFakeFileSystem';

const createMocks = (...names) => Object.fromEntries(names.map(name => [name, jest.fn()]));

const createEmitterMocks = (...names) => createMocks('addListener', 'removeListeners', ...names);

const createFakeAsyncStorage = () => {
    const stores = {};
    const getStore = name => (stores[name] ??= createFakeKeyValueStore());
    return {
        getKeys: name => getStore(name).getAllKeys(),
        getValues: async (name, [key]) => [{key, value: await getStore(name).getItem(key)}],
        setValues: (name, [{key, value}]) => getStore(name).setItem(key, value),
        removeValues: (name, [key]) => getStore(name).removeItem(key)
    };
};

const createResizedImage = async sourceUri => {
    const filePath = `${DIRECTORIES.CachesDirectoryPath}/resized.jpg`;
    NativeModules.ReactNativeFs.contents.set(filePath, sourceUri);
    return {uri: `${CACHE_URI}/resized.jpg`, size: 400_000};
};

const createFakeModules = () => ({
    ImagePicker: createMocks('launchImageLibrary'),
    ImageResizer: {createResizedImage: jest.fn(createResizedImage)},
    ReactNativeFs: createFakeFileSystem(),
    ReverseGeocoder: createMocks('findAddress'),
    RNAsyncStorage: createFakeAsyncStorage(),
    RNCConfigModule: {getConfig: () => ({config: {}})},
    RNCGeolocation: createEmitterMocks(
        'setConfiguration',
        'getCurrentPosition',
        'startObserving',
        'stopObserving'
    ),
    RNCNetInfo: {
        ...createEmitterMocks('configure'),
        getCurrentState: async () => ({type: 'wifi', isConnected: true})
    },
    RNDeviceInfo: {...createEmitterMocks(), appVersion: '1.0.0'},
    RNGetRandomValues: {getRandomBase64: byteCount => randomBytes(byteCount).toString('base64')},
    RNKeychainManager: {
        getConstants: () => ({}),
        getGenericPasswordForOptions: jest.fn(async () => false),
        setGenericPasswordForOptions: jest.fn(async ({service}) => ({service})),
        resetGenericPasswordForOptions: jest.fn(async () => true)
    },
    RNLocalize: {
        getLocales: () => [{languageTag: 'en-GB'}, {languageTag: 'sk-SK'}],
        usesMetricSystem: () => true
    },
    RNPermissions: {
        check: async () => 'denied',
        request: async () => 'granted'
    },
    RNShare: {getConstants: () => ({}), open: jest.fn(async () => ({success: true}))}
});

// The libraries keep a reference to each module object, so its members are replaced in place.
const installFakeModules = () => {
    for (const [name, members] of Object.entries(createFakeModules())) {
        NativeModules[name] = Object.assign(NativeModules[name] ?? {}, members);
    }
};

export const setPlatform = name => jest.replaceProperty(Platform, 'OS', name);

export {NativeModules as nativeModules};

installFakeModules();
beforeEach(() => {
    installFakeModules();
    setPlatform('ios');
});
