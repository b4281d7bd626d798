import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';

/**
 * A mutation that ignores send while it is in flight, so that a double tap sends once.
 * onSuccess is not called after the component has unmounted.
 */
export const useRequest = ({sendRequest, onSuccess}) => {
    const isInFlightRef = useRef(false);
    const {mutate, reset, data, error, isPending, isSuccess} = useMutation({
        mutationFn: variables => sendRequest(variables),
        onSettled: () => {
            isInFlightRef.current = false;
        }
    });

    return {
        data,
        error,
        isPending,
        isSuccess,
        send: variables => {
            if (!isInFlightRef.current) {
                isInFlightRef.current = true;
                mutate(variables, {onSuccess});
            }
        },
        clearResult: () => {
            if (!isInFlightRef.current) {
                reset();
            }
        }
    };
};
