import {AppState} from 'react-native';

// iOS reports 'inactive' behind a permission dialog, while the app is still visible.
const isForegroundState = state => state !== 'background';

/** @returns {import('./types').Lifecycle} */
export const createLifecycle = () => ({
    isForeground: () => isForegroundState(AppState.currentState),
    subscribe: listener => {
        const subscription = AppState.addEventListener('change', state =>
            listener(isForegroundState(state))
        );
        return () => subscription.remove();
    }
});
