import {findTile} from '../utils/tiles';
import {QueryScope} from './queryKeys';

const containsPosition = (tile, position) => {
    const {x, y} = findTile(position, tile.z);
    return x === tile.x && y === tile.y;
};

/**
 * Marks everything that shows a dump as stale. Without a position, that includes every tile.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {{dumpId: string, position?: import('../services/types').Position}} change
 */
export const invalidateDump = (queryClient, {dumpId, position}) =>
    invalidateMatchingQueries(
        queryClient,
        ([scope, subject]) =>
            scope === QueryScope.SEARCH ||
            scope === QueryScope.ACCOUNT ||
            (scope === QueryScope.DUMP && subject === dumpId) ||
            (scope === QueryScope.TILE && (!position || containsPosition(subject, position)))
    );

const invalidateMatchingQueries = async (queryClient, matchesKey) => {
    const filters = {predicate: query => matchesKey(query.queryKey)};
    // invalidateQueries reuses a first fetch that is in flight, whose result predates the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
};

/** Erases data that depends on the caller. That includes dumps, whose events carry canDelete. */
export const resetCallerQueries = queryClient =>
    queryClient.resetQueries({
        predicate: ({queryKey: [scope]}) =>
            scope === QueryScope.ACCOUNT || scope === QueryScope.DUMP
    });
