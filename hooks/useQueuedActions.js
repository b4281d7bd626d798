import {useSyncExternalStore} from 'react';
import {useRuntime} from './useRuntime';

/** @returns {import('../queue/types').QueuedAction[]} Sent actions included. */
export const useQueuedActions = () => {
    const {queue} = useRuntime();
    return useSyncExternalStore(queue.subscribe, queue.getActions);
};
