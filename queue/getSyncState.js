import {isOwnerPresent, isRateLimited} from './retryPolicy';

/**
 * Describes an action's progress for the user interface.
 *
 * @param {import('./types').QueuedAction} action
 * @param {?string} userId The signed-in account.
 * @returns {'pending' | 'sending' | 'failed' | 'limited' | 'needsSignIn' | 'sent' | 'merged'}
 */
export const getSyncState = (action, userId) => {
    if (action.state === 'sent') {
        return action.result.merged ? 'merged' : 'sent';
    }
    if (!isOwnerPresent(action, userId)) {
        return 'needsSignIn';
    }
    return action.state === 'pending' && isRateLimited(action) ? 'limited' : action.state;
};
