/** @typedef {{dumpId: string, position?: import('../services/types').Position}} DumpChange */

import {isWithinTile} from '../utils/tiles';
import {QueryScope} from './queryKeys';

const isListQuery = ({queryKey: [scope]}) =>
    scope === QueryScope.SEARCH || scope === QueryScope.ACCOUNT;

const isTileOrDumpQuery = ({queryKey: [scope]}) =>
    scope === QueryScope.TILE || scope === QueryScope.DUMP;

const isAffectedByChange = ({queryKey: [scope, subject]}, {dumpId, position}) =>
    (scope === QueryScope.DUMP && subject === dumpId) ||
    (scope === QueryScope.TILE && (!position || isWithinTile(position, subject)));

/**
 * Marks everything that shows a dump as stale. Without a position, that includes every tile.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {DumpChange} change
 */
export const invalidateDump = async (queryClient, change) => {
    const filters = {predicate: query => isListQuery(query) || isAffectedByChange(query, change)};
    // invalidateQueries reuses a first fetch that is in flight, whose result predates the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
};

// Other users' changes can arrive faster than a slow request completes. Cancelling it each time
// would starve the query, so the request completes first and is then repeated.
const invalidateAfterRequests = async (queryClient, predicate) => {
    const queries = queryClient.getQueryCache().findAll({predicate, fetchStatus: 'fetching'});
    await Promise.allSettled(queries.map(query => query.promise));
    await queryClient.invalidateQueries({predicate}, {cancelRefetch: false});
};

/** @param {DumpChange[]} changes */
export const invalidateChangedTilesAndDumps = (queryClient, changes) =>
    invalidateAfterRequests(queryClient, query =>
        changes.some(change => isAffectedByChange(query, change))
    );

export const invalidateAllTilesAndDumps = queryClient =>
    invalidateAfterRequests(queryClient, isTileOrDumpQuery);

export const invalidateLists = queryClient => invalidateAfterRequests(queryClient, isListQuery);

/** True for data that depends on the caller. That includes dumps, whose events carry canDelete. */
export const isCallerQuery = ({queryKey: [scope]}) =>
    scope === QueryScope.ACCOUNT || scope === QueryScope.DUMP;

export const resetCallerQueries = queryClient =>
    queryClient.resetQueries({predicate: isCallerQuery});
