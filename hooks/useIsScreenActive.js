import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribeToForeground = listener => focusManager.subscribe(listener);

/** True while the screen has the navigation focus and the app is in the foreground. */
export const useIsScreenActive = () => {
    const isFocused = useIsFocused();
    const isForeground = useSyncExternalStore(subscribeToForeground, () =>
        focusManager.isFocused()
    );
    return isFocused && isForeground;
};
