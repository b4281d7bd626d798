import {isUnsent, loadActionStore} from './actionStore';
import {isRateLimited} from './retryPolicy';
import {clearStorageKeys} from './sendAction';
import {createSender} from './sender';

/**
 * Loads the offline queue. It starts sending at the first call of sendNow.
 *
 * @param {object} options
 * @param {import('../services/types').KeyValueStore} options.storage
 * @param {import('../services/types').Files} options.files
 * @param {import('../services/types').Services['reverseGeocoder']} options.reverseGeocoder
 * @param {import('axios').AxiosInstance} options.client
 * @param {() => {isOnline: boolean, isForeground: boolean, userId: ?string, token: ?string}}
 *     options.getConditions
 * @param {(result: import('../api/schema').ActionResult,
 *     action: import('./types').QueuedAction) => void} options.onSent
 */
export const loadQueue = async ({storage, ...senderOptions}) => {
    const actionStore = await loadActionStore({storage, files: senderOptions.files});
    const {sendNextAction, stopSending} = createSender({actionStore, ...senderOptions});

    const changeMatchingActions = async (predicate, changeAction) => {
        // A record that cannot be deleted must not fail an operation that the server has completed.
        await Promise.allSettled(actionStore.getActions().filter(predicate).map(changeAction));
        sendNextAction();
    };

    const anonymizeAction = action =>
        actionStore.updateAction(action.localId, {
            ownerId: null,
            payload: {...action.payload, anonymous: true},
            // Only the uploader may attach a photo.
            photos: clearStorageKeys(action.photos)
        });

    return {
        /** @type {() => import('./types').QueuedAction[]} Sent actions included. */
        getActions: actionStore.getActions,
        subscribe: actionStore.subscribe,

        /** Android can recreate the app within one process; the next queue then owns the records. */
        closeQueue: () => {
            stopSending();
            actionStore.unloadActions();
        },

        /**
         * Resolves once the action is stored, without waiting for the network.
         *
         * @param {import('./types').ActionDraft} draft
         */
        enqueueAction: async draft => {
            const action = await actionStore.addAction(draft);
            sendNextAction();
            return action;
        },

        /** Cancels every backoff delay, but not a server's Retry-After. */
        sendNow: () =>
            changeMatchingActions(
                action => action.nextAttemptAt !== null && !isRateLimited(action),
                action => actionStore.updateAction(action.localId, {nextAttemptAt: null})
            ),

        retryAction: localId =>
            changeMatchingActions(
                action => action.localId === localId && action.state !== 'sending',
                () =>
                    actionStore.updateAction(localId, {
                        state: 'pending',
                        attempts: 0,
                        lastError: null,
                        nextAttemptAt: null
                    })
            ),

        discardAction: async localId => {
            await actionStore.removeAction(localId);
            sendNextAction();
        },

        /** Removes a deleted event from this phone's history. */
        removeSentEvent: eventId =>
            changeMatchingActions(
                action => action.result?.eventId === eventId,
                action => actionStore.removeAction(action.localId)
            ),

        /** After an account's deletion: keeps its unsent reports and updates, as anonymous ones. */
        removeOwner: ownerId =>
            changeMatchingActions(
                action => action.ownerId === ownerId,
                action =>
                    isUnsent(action) && action.kind !== 'clean'
                        ? anonymizeAction(action)
                        : actionStore.removeAction(action.localId)
            )
    };
};
