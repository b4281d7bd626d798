/** Fakes that need no browser, shared by the preview and the Jest tests. */

import {createEmitter} from '../../utils/createEmitter';

export const createFakeConnectivity = simulator => ({
    checkOnline: async () => !simulator.getState().isAirplaneMode,
    subscribe: listener =>
        simulator.subscribe(['isAirplaneMode'], state => listener(!state.isAirplaneMode))
});

export const createFakeLifecycle = simulator => ({
    isForeground: () => simulator.getState().isForeground,
    subscribe: listener =>
        simulator.subscribe(['isForeground'], state => listener(state.isForeground))
});

export const createFakeLocation = simulator => {
    let watchCount = 0;
    return {
        isWatching: () => watchCount > 0,
        watchPosition: ({onFix, onError}) => {
            const reportState = ({gps, lat, lng, accuracyM}) => {
                if (gps === 'fix') {
                    onFix({lat, lng, accuracyM});
                } else if (gps === 'failed') {
                    onError(new Error('position unavailable'));
                }
            };
            watchCount += 1;
            reportState(simulator.getState());
            const unsubscribe = simulator.subscribe(
                ['gps', 'lat', 'lng', 'accuracyM'],
                reportState
            );
            return () => {
                watchCount -= 1;
                unsubscribe();
            };
        }
    };
};

export const createFakePermissions = (simulator, openSettings) => {
    const getStatus = name => simulator.getState()[`${name}Permission`];
    return {
        checkPermission: async name => getStatus(name),
        requestPermission: async name => {
            if (getStatus(name) === 'undetermined') {
                simulator.setState({[`${name}Permission`]: 'granted'});
            }
            return getStatus(name);
        },
        openSettings
    };
};

export const createFakeFacebook = simulator => ({
    requestCredentials: async () => {
        const {facebookResult, facebookId} = simulator.getState();
        if (facebookResult === 'error') {
            throw new Error('Facebook login failed');
        }
        return facebookResult === 'cancel'
            ? null
            : {accessToken: `dev-facebook:${facebookId}:Facebook user`};
    }
});

export const createFakePush = () => {
    const messages = createEmitter();
    return {register: async () => {}, onMessage: messages.subscribe, emitMessage: messages.emit};
};

export const throwIfStorageFull = simulator => {
    if (simulator.getState().isStorageFull) {
        throw new Error('ENOSPC: no space left on device');
    }
};
