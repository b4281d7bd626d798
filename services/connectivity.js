import NetInfo from '@react-native-community/netinfo';

// isConnected is null while unknown; a request is then the better test.
const isOnlineState = state => state.isConnected !== false;

/** @returns {import('./types').Connectivity} */
export const createConnectivity = () => {
    // The default configuration polls a Google URL on iOS.
    NetInfo.configure({reachabilityShouldRun: () => false});

    return {
        checkOnline: async () => isOnlineState(await NetInfo.refresh()),
        subscribe: listener => NetInfo.addEventListener(state => listener(isOnlineState(state)))
    };
};
