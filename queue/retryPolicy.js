/** Pure functions that decide which action is sent next, and what follows a failure. */

const BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const MAX_ATTEMPTS = 5;
const FAILED_RETRY_INTERVAL_MS = 600_000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
const MIN_DELAY_MS = 1_000;
// The length of the server's longest limit window.
const MAX_DELAY_MS = 3_600_000;

export const isRateLimited = action => action.lastError === 'limit_reached';

export const isOwnerPresent = (action, userId) =>
    action.ownerId === null || action.ownerId === userId;

// A failure without an HTTP response says nothing about the action, so it is never final.
const isRetriedAutomatically = action => action.lastError === 'network';

const isPermanentError = ({status, code}) =>
    code === 'photo_missing' || (status >= 400 && status < 500 && status !== 408);

/** Returns the changes to apply to action after error. */
export const planRetry = (action, error, {now, isOnline}) => {
    if (error.code === 'network' && !isOnline) {
        return {state: 'pending', nextAttemptAt: null};
    }
    if (error.status === 429) {
        const retryAfterMs = (error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000;
        const delayMs = Math.min(Math.max(retryAfterMs, MIN_DELAY_MS), MAX_DELAY_MS);
        return {state: 'pending', lastError: 'limit_reached', nextAttemptAt: now + delayMs};
    }
    if (error.status === 401 && action.ownerId) {
        return {state: 'pending', lastError: null, nextAttemptAt: now + BACKOFF_DELAYS_MS[0]};
    }

    const failure = {attempts: action.attempts + 1, lastError: error.code ?? 'unexpected'};
    if (!isPermanentError(error) && failure.attempts < MAX_ATTEMPTS) {
        const nextAttemptAt = now + BACKOFF_DELAYS_MS[action.attempts];
        return {...failure, state: 'pending', nextAttemptAt};
    }
    const nextAttemptAt = isRetriedAutomatically(failure) ? now + FAILED_RETRY_INTERVAL_MS : null;
    return {...failure, state: 'failed', nextAttemptAt};
};

const getRemainingDelayMs = ({nextAttemptAt}, now) => {
    const delayMs = Math.max(0, (nextAttemptAt ?? now) - now);
    // A delay above MAX_DELAY_MS means that the device's clock has been set back.
    return delayMs > MAX_DELAY_MS ? 0 : delayMs;
};

/**
 * Returns the action with the earliest permitted attempt, which may lie in the future.
 *
 * @param {import('./types').QueuedAction[]} actions Oldest first.
 * @param {{now: number, userId: ?string, isForeground: boolean}} conditions
 * @returns {?{action: import('./types').QueuedAction, delayMs: number}}
 */
export const findNextAttempt = (actions, {now, userId, isForeground}) => {
    const limitedKinds = new Set();
    let nextAttempt = null;

    for (const action of actions) {
        const isScheduled =
            action.state === 'pending' ||
            (action.state === 'failed' && isRetriedAutomatically(action) && isForeground);
        if (!isScheduled || !isOwnerPresent(action, userId) || limitedKinds.has(action.kind)) {
            continue;
        }

        const delayMs = getRemainingDelayMs(action, now);
        if (!nextAttempt || delayMs < nextAttempt.delayMs) {
            nextAttempt = {action, delayMs};
        }
        if (isRateLimited(action)) {
            limitedKinds.add(action.kind);
        } else if (action.state === 'pending') {
            // First in, first out: a pending action blocks every later one.
            break;
        }
    }
    return nextAttempt;
};
