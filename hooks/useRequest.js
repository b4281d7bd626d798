import {useMutation} from '@tanstack/react-query';
import {useExclusiveCallback} from './useExclusiveCallback';

/** A mutation that a double tap sends once. onSuccess is not called after an unmount. */
export const useRequest = ({sendRequest, onSuccess}) => {
    const {mutateAsync, reset, data, error, isPending, isSuccess} = useMutation({
        mutationFn: sendRequest
    });
    // A failure is reported through error.
    const send = useExclusiveCallback(() => mutateAsync(undefined, {onSuccess}).catch(() => {}));

    // Resetting a pending mutation would drop its onSuccess.
    const clearResult = () => !isPending && reset();

    return {data, error, isPending, isSuccess, send, clearResult};
};
