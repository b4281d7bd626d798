import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Returns a function that replaces Sign-in with the route next, or goes back without one. It waits
 * for the focus, because replace and goBack remove whichever screen is on top.
 */
export const useSignInExit = next => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [isRequested, setIsRequested] = useState(false);

    useEffect(() => {
        if (!isRequested || !isFocused) {
            return;
        }
        if (next) {
            navigation.replace(next.name, next.params);
        } else {
            navigation.goBack();
        }
    }, [isFocused, isRequested, navigation, next]);

    return () => setIsRequested(true);
};
