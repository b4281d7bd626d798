import {isUnsent} from '../../queue';

/**
 * @typedef {object} ActivityRow
 * @property {'day' | 'unsentAction' | 'sentAction' | 'accountEvent'} type
 * @property {string} key
 * @property {object} entry The QueuedAction or ActivityItem itself, not a copy, so that a memoised
 *     row renders only when its own entry changes. A day has its newest entry.
 * @property {boolean} [isFirst] The entry is the first of its day.
 * @property {boolean} [isLast]
 */

const getTime = entry => Date.parse(entry.createdAt);

const listVisibleActions = ({actions, accountEvents, hasNextPage, userId}) => {
    // A sent action that is older than the loaded pages waits for them, which keeps the order.
    const minTime = hasNextPage ? getTime(accountEvents.at(-1)) : -Infinity;
    const isOwn = ({ownerId}) => ownerId === null || ownerId === userId;
    return actions.filter(
        action => isUnsent(action) || (isOwn(action) && getTime(action) >= minTime)
    );
};

const mergeEntries = (actions, accountEvents) => {
    // For one localId, a later row replaces an earlier one. An unsent action comes last because,
    // after a lost response, it still needs its Retry although the server lists its event.
    const rows = [
        ...actions.filter(action => !isUnsent(action)).map(entry => ({type: 'sentAction', entry})),
        ...accountEvents.map(entry => ({type: 'accountEvent', entry})),
        ...actions.filter(isUnsent).map(entry => ({type: 'unsentAction', entry}))
    ];
    const rowsByLocalId = new Map(rows.map(row => [row.entry.localId, row]));
    return [...rowsByLocalId.values()].sort(
        (first, second) => getTime(second.entry) - getTime(first.entry)
    );
};

const groupByDay = rows => {
    const days = rows.map(row => new Date(row.entry.createdAt).toDateString());
    return rows.flatMap(({type, entry}, index) => {
        const isFirst = days[index] !== days[index - 1];
        const isLast = days[index] !== days[index + 1];
        const row = {type, key: entry.localId, entry, isFirst, isLast};
        return isFirst ? [{type: 'day', key: days[index], entry}, row] : [row];
    });
};

/**
 * Merges the queue and the account's history into one list without repeats, newest first.
 *
 * @param {object} sources
 * @param {import('../../queue/types').QueuedAction[]} sources.actions
 * @param {import('../../api/schema').ActivityItem[]} sources.accountEvents
 * @param {boolean} sources.hasNextPage accountEvents is incomplete.
 * @param {?string} sources.userId
 * @returns {ActivityRow[]}
 */
export const buildActivityRows = sources =>
    groupByDay(mergeEntries(listVisibleActions(sources), sources.accountEvents));
