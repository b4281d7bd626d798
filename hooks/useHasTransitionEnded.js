import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

// An iOS modal slides for about 500 ms. The transitionEnd event is no substitute, because a
// component that mounts after the transition never receives it.
const TRANSITION_DURATION_MS = 600;

/**
 * True once the screen is focused and has stopped moving. A sheet that opens without a press must
 * wait for it, since iOS drops a Modal that is presented during a modal screen's transition.
 */
export const useHasTransitionEnded = () => {
    const [hasEnded, setHasEnded] = useState(false);

    useFocusEffect(
        useCallback(() => {
            const timer = setTimeout(() => setHasEnded(true), TRANSITION_DURATION_MS);
            return () => {
                clearTimeout(timer);
                setHasEnded(false);
            };
        }, [])
    );

    return hasEnded;
};
