import {useRef} from 'react';

/**
 * Ignores calls while an earlier call of the async callback is pending. A disabled prop is not
 * enough, because both taps of a double tap can arrive before the next render.
 */
export const useExclusiveCallback = callback => {
    const isPendingRef = useRef(false);
    return () => {
        if (!isPendingRef.current) {
            isPendingRef.current = true;
            callback().finally(() => {
                isPendingRef.current = false;
            });
        }
    };
};
