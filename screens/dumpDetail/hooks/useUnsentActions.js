import {useMemo} from 'react';
import {useQueuedActions} from '../../../hooks';
import {isUnsent} from '../../../queue';

/** Returns this phone's unsent updates and cleanings of a dump, newest first. */
export const useUnsentActions = dumpId => {
    const actions = useQueuedActions();
    return useMemo(
        () =>
            actions
                .filter(action => isUnsent(action) && action.payload.dumpId === dumpId)
                .reverse(),
        [actions, dumpId]
    );
};
