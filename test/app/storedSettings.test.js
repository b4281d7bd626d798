import {selectSettings, updateSettings} from '../../reducers';
import {createTestRuntime, rejectCall} from './createTestRuntime';

// Phones hold settings in this format, so every later version of the app must read it.
const INSTALL_ID = '3f0e6c1a-8d2b-4f57-9a64-0c5b7e1d2a98';
const VERSION_1_STATE = {
    filters: {
        status: 'cleaned',
        area: 'country',
        country: 'SK',
        types: ['metal'],
        sizes: ['car'],
        sort: 'date'
    },
    map: {
        viewport: {
            center: {lat: 48.14, lng: 17.1},
            zoom: 14,
            bounds: {west: 17.09, south: 48.13, east: 17.11, north: 48.15}
        }
    },
    moderation: {
        hiddenEventIds: ['7b0c8f0e-4d53-4c0b-9d5e-2f6f3a1c9e11'],
        hiddenAuthorKeys: ['9c1185a5c5e9fc54'],
        hiddenThumbnailUrls: ['/photos/a/thumbnail']
    },
    settings: {language: 'sk', units: 'imperial', hasCompletedOnboarding: true},
    _persist: {version: 1, rehydrated: true}
};

const serializeState = state => {
    const entries = Object.entries(state).map(([name, slice]) => [name, JSON.stringify(slice)]);
    return JSON.stringify(Object.fromEntries(entries));
};

const createPhoneWithSettings = (text = serializeState(VERSION_1_STATE)) => {
    const {services, launchRuntime} = createTestRuntime();
    const storage = services.storage.settings;
    storage.items.set('installId', INSTALL_ID).set('persist:root', text);
    return {storage, launchRuntime};
};

it('restores the slices of format version 1', async () => {
    const {store} = await createPhoneWithSettings().launchRuntime();

    const {filters, map, moderation, settings, _persist} = store.getState();
    expect({filters, map, moderation, settings, _persist}).toEqual(VERSION_1_STATE);
});

it('writes format version 1', async () => {
    const {storage, launchRuntime} = createPhoneWithSettings();
    const {store} = await launchRuntime();

    store.dispatch(updateSettings({language: 'de'}));
    await jest.advanceTimersByTimeAsync(100);

    const settings = {...VERSION_1_STATE.settings, language: 'de'};
    const expectedText = serializeState({...VERSION_1_STATE, settings});
    expect(JSON.parse(storage.items.get('persist:root'))).toEqual(JSON.parse(expectedText));
});

it('restores the install id', async () => {
    const {client} = await createPhoneWithSettings().launchRuntime();

    expect(client.defaults.headers['X-Install-Id']).toBe(INSTALL_ID);
});

it.each([
    ['truncated JSON', '{"settings":"{'],
    ['a slice of null', serializeState({settings: null})],
    ['a slice without its fields', serializeState({settings: {}})]
])('starts with the defaults after reading %s', async (_, text) => {
    const {store} = await createPhoneWithSettings(text).launchRuntime();

    expect(selectSettings(store.getState())).toEqual({
        language: null,
        units: null,
        hasCompletedOnboarding: false
    });
});

it('overwrites nothing after a failed read', async () => {
    const {storage, launchRuntime} = createPhoneWithSettings();
    const expectedItems = new Map(storage.items);
    storage.getItem = rejectCall;

    await launchRuntime();
    await jest.advanceTimersByTimeAsync(100);

    expect(storage.items).toEqual(expectedItems);
});
