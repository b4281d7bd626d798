import {useRef} from 'react';

/**
 * Ignores calls while an earlier call of the async callback is pending. A disabled prop is not
 * enough, because both taps of a double tap can arrive before the next render.
 */
export const useExclusiveCallback = callback => {
    const isPendingRef = useRef(false);
    return async () => {
        if (isPendingRef.current) {
            return;
        }
        isPendingRef.current = true;
        try {
            await callback();
        } finally {
            isPendingRef.current = false;
        }
    };
};
