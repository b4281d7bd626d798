import {useQueries, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {getParentTile, isWithinTile, listChildTiles, listTiles} from '../utils/tiles';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';

// Each level multiplies the number of cache lookups by 4.
const MAX_DESCENDANT_DEPTH = 3;

/** @returns {Promise<import('./schema').Tile>} */
const fetchTile = async (client, {z, x, y}) => (await client.get(`/tiles/${z}/${x}/${y}`)).data;

const getCachedPoints = (queryClient, tile) =>
    queryClient.getQueryData([QueryScope.TILE, tile])?.points;

const findAncestorPoints = (queryClient, tile) => {
    if (tile.z === 0) {
        return undefined;
    }
    const parent = getParentTile(tile);
    return getCachedPoints(queryClient, parent) ?? findAncestorPoints(queryClient, parent);
};

const listDescendantPoints = (queryClient, tile, depth) =>
    depth === 0
        ? []
        : listChildTiles(tile).flatMap(
              child =>
                  getCachedPoints(queryClient, child) ??
                  listDescendantPoints(queryClient, child, depth - 1)
          );

/** Substitutes for a tile without data. Every point lies inside it, so none is counted twice. */
const listFallbackPoints = (queryClient, tile) =>
    findAncestorPoints(queryClient, tile)?.filter(point => isWithinTile(point, tile)) ??
    listDescendantPoints(queryClient, tile, MAX_DESCENDANT_DEPTH);

/**
 * Loads the tiles that cover bounds. points keeps its identity while its contents are equal.
 *
 * @param {?import('../services/mapTypes').Bounds} bounds
 * @returns {{points: import('./schema').TilePoint[], isLoading: boolean, isSuccess: boolean,
 *     error: ?import('./ApiError').ApiError, refetch: () => void}}
 */
export const useTilesQuery = bounds => {
    const client = useApiClient();
    const queryClient = useQueryClient();
    const tiles = useMemo(() => (bounds ? listTiles(bounds) : []), [bounds]);

    const combineResults = useCallback(
        results => ({
            points: tiles.flatMap(
                (tile, index) =>
                    results[index]?.data?.points ?? listFallbackPoints(queryClient, tile)
            ),
            // A refetch of a tile that is shown without an error does not count as loading.
            isLoading:
                results.length === 0 ||
                results.some(result => result.isFetching && !result.isSuccess),
            isSuccess: results.length > 0 && results.every(result => result.isSuccess),
            error: results.find(result => result.isError)?.error ?? null
        }),
        [queryClient, tiles]
    );

    const result = useQueries({
        queries: tiles.map(tile => ({
            queryKey: [QueryScope.TILE, tile],
            queryFn: () => fetchTile(client, tile)
        })),
        combine: combineResults
    });

    return {
        ...result,
        refetch: () => queryClient.refetchQueries({queryKey: [QueryScope.TILE], type: 'active'})
    };
};
