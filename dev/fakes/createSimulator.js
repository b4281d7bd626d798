import {createEmitter} from '../../utils/createEmitter';

export const DEMO_TOWN_CENTER = {lat: 48.1421, lng: 17.1004};

const DEFAULT_STATE = {
    isAirplaneMode: false,
    hasServerErrors: false,
    isForeground: true,
    isStorageFull: false,
    hasCamera: true,
    hasMap: true,
    /** 'fix', 'searching' or 'failed' */
    gps: 'fix',
    ...DEMO_TOWN_CENTER,
    accuracyM: 8,
    /** A request turns 'undetermined' into 'granted'. */
    cameraPermission: 'granted',
    locationPermission: 'granted',
    photoLibraryPermission: 'granted',
    /** 'success', 'cancel' or 'error' */
    facebookResult: 'success',
    facebookId: '1001'
};

/** The state of the simulated phone. The fakes read it; the preview and the tests change it. */
export const createSimulator = initialState => {
    const changes = createEmitter();
    let state = {...DEFAULT_STATE, ...initialState};

    return {
        getState: () => state,
        setState: fields => {
            const changedKeys = Object.keys(fields).filter(key => fields[key] !== state[key]);
            state = {...state, ...fields};
            changes.emit(changedKeys);
        },
        /** Calls listener with the state after a change of any of keys. */
        subscribe: (keys, listener) =>
            changes.subscribe(changedKeys => {
                if (changedKeys.some(key => keys.includes(key))) {
                    listener(state);
                }
            })
    };
};
