import {getSyncState, isUnsent} from '../../queue';

const STATES_BY_PRIORITY = ['failed', 'sending', 'limited', 'pending', 'needsSignIn'];

/**
 * Reduces the queue to the banner's state and count, or to null if everything is sent.
 *
 * @param {import('../../queue/types').QueuedAction[]} actions
 * @param {{isOnline: boolean, userId: ?string}} conditions
 */
export const summarizeQueue = (actions, {isOnline, userId}) => {
    const states = actions.filter(isUnsent).map(action => getSyncState(action, userId));
    if (states.length === 0) {
        return null;
    }
    if (!isOnline) {
        return {state: 'offline', count: states.length};
    }
    const state = STATES_BY_PRIORITY.find(candidate => states.includes(candidate));
    const failedCount = states.filter(candidate => candidate === 'failed').length;
    return {state, count: state === 'failed' ? failedCount : states.length};
};
