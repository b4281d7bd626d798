import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSheetLock} from './SheetLock';

/**
 * Returns a function that opens the modal screen with the given name once every sheet has closed.
 * iOS cannot present the screen before that.
 */
export const useModalNavigation = () => {
    const navigation = useNavigation();
    const [routeName, setRouteName] = useState(null);
    const {hasLock, releaseLock} = useSheetLock(routeName !== null);

    useEffect(() => {
        if (hasLock) {
            setRouteName(null);
            releaseLock();
            navigation.navigate(routeName);
        }
    }, [hasLock, navigation, releaseLock, routeName]);

    return setRouteName;
};
