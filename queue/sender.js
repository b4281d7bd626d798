import {findNextAttempt, isOwnerPresent, planRetry} from './retryPolicy';
import {sendAction} from './sendAction';

/** Sends the store's actions one at a time, when the retry policy permits. */
export const createSender = ({actionStore, getConditions, onSent, ...dependencies}) => {
    let timer = null;
    let isSending = false;
    let isStopped = false;

    const attemptAction = async (action, token) => {
        const isCancelled = () =>
            !actionStore.findAction(action.localId) ||
            !isOwnerPresent(action, getConditions().userId);

        await actionStore.updateAction(action.localId, {state: 'sending'});
        try {
            const result = await sendAction(action, {
                ...dependencies,
                actionStore,
                isCancelled,
                token
            });
            if (!result) {
                await actionStore.updateAction(action.localId, {state: 'pending'});
            }
            return result;
        } catch (error) {
            const conditions = {now: Date.now(), ...getConditions()};
            await actionStore.updateAction(action.localId, planRetry(action, error, conditions));
            return null;
        }
    };

    /** Call it whenever the actions or the conditions have changed. */
    const sendNextAction = async () => {
        clearTimeout(timer);
        const conditions = {now: Date.now(), ...getConditions()};
        if (isSending || isStopped || !conditions.isOnline) {
            return;
        }
        const nextAttempt = findNextAttempt(actionStore.getActions(), conditions);
        if (!nextAttempt) {
            return;
        }
        const {action, delayMs} = nextAttempt;
        if (delayMs > 0) {
            timer = setTimeout(sendNextAction, delayMs);
            return;
        }

        isSending = true;
        const result = await attemptAction(action, action.ownerId ? conditions.token : null);
        isSending = false;
        sendNextAction();
        if (result && !isStopped) {
            onSent(result, action);
        }
    };

    const stopSending = () => {
        isStopped = true;
        clearTimeout(timer);
    };

    return {sendNextAction, stopSending};
};
