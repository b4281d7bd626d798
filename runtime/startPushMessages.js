import {invalidateDump} from '../api/invalidation';
import {showToast} from '../reducers';

/** Shows each push message and refreshes the dump that it names. */
export const startPushMessages = ({services: {push}, store, queryClient, addCleanup}) => {
    const unsubscribe = push.onMessage(({title, body, dumpId}) => {
        store.dispatch(showToast({title, message: body, tone: 'info'}));
        if (dumpId) {
            invalidateDump(queryClient, {dumpId});
        }
    });
    addCleanup(unsubscribe);
    push.register();
};
