import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Holds back navigation away from a form while hasUnsavedInput, until the user confirms.
 * Call disableGuard before navigating away from a form that has been saved.
 */
export const useDiscardGuard = hasUnsavedInput => {
    const navigation = useNavigation();
    const isDisabledRef = useRef(false);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasUnsavedInput, ({data: {action}}) =>
        isDisabledRef.current ? navigation.dispatch(action) : setBlockedAction(action)
    );

    return {
        isConfirming: blockedAction !== null,
        cancelDiscard: () => setBlockedAction(null),
        confirmDiscard: () => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
        },
        disableGuard: () => {
            isDisabledRef.current = true;
        }
    };
};
