import {focusManager, onlineManager} from '@tanstack/react-query';
import {invalidateDump} from '../api/invalidation';
import {loadQueue} from '../queue';
import {addNewBadges, selectUser, showToast} from '../reducers';
import {subscribeToSelector} from './subscribeToSelector';

/** Connects the offline queue to the device's state, the session and the user interface. */
export const startQueue = async ({
    services,
    store,
    queryClient,
    client,
    session,
    i18n,
    addCleanup
}) => {
    const queue = await loadQueue({
        storage: services.storage.queue,
        files: services.files,
        reverseGeocoder: services.reverseGeocoder,
        client,
        getConditions: () => ({
            isOnline: onlineManager.isOnline(),
            isForeground: focusManager.isFocused(),
            userId: session.getUserId(),
            token: session.getToken()
        }),
        onSent: ({dumpId, merged, awardedBadges}, {ownerId}) => {
            const message = merged ? i18n.t('queue.merged') : undefined;
            store.dispatch(showToast({title: i18n.t('queue.sent'), message}));
            // The owner can sign out while the request is in flight.
            if (ownerId === session.getUserId()) {
                store.dispatch(addNewBadges(awardedBadges));
            }
            invalidateDump(queryClient, {dumpId});
        }
    });

    addCleanup(queue.closeQueue);
    addCleanup(onlineManager.subscribe(isOnline => isOnline && queue.sendNow()));
    addCleanup(focusManager.subscribe(isForeground => isForeground && queue.sendNow()));
    addCleanup(subscribeToSelector(store, state => selectUser(state)?.id, queue.sendNow));
    addCleanup(session.subscribeToAccountDeletion(queue.removeOwner));
    queue.sendNow();
    return queue;
};
