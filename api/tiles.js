import {useQueries, useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {collectTilePoints} from '../utils/collectTilePoints';
import {listTiles} from '../utils/tiles';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';

/** @returns {Promise<import('./schema').Tile>} */
const fetchTile = async (client, {z, x, y}) => (await client.get(`/tiles/${z}/${x}/${y}`)).data;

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
            points: collectTilePoints(tiles, tile => {
                const data =
                    results[tiles.indexOf(tile)]?.data ??
                    queryClient.getQueryData([QueryScope.TILE, tile]);
                return data?.points;
            }),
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
