import {useQuery} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {formatBbox} from '../utils/geography';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';

/**
 * The one filter behind the list, the summary and the exports. With neither bounds nor country,
 * it covers the world.
 *
 * @typedef {object} DumpFilter
 * @property {'all' | 'reported' | 'cleaned'} status
 * @property {import('../services/mapTypes').Bounds} [bounds]
 * @property {string} [country]
 * @property {string[]} types
 * @property {string[]} sizes
 * @property {?{from: Date, to: Date}} [dateRange] Whole days in the device's time zone.
 */

// Every viewport has its own results, so the default of 14 days would only accumulate them.
export const SEARCH_GC_TIME_MS = 5 * 60_000;

/** @param {DumpFilter} filter */
export const buildFilterParams = ({status, bounds, country, types, sizes, dateRange}) => ({
    status,
    ...(bounds && {bbox: formatBbox(bounds)}),
    ...(country && {country}),
    // axios would send an array as types[]=, which the server ignores.
    ...(types.length > 0 && {types: types.join(',')}),
    ...(sizes.length > 0 && {sizes: sizes.join(',')}),
    ...(dateRange && {
        createdFrom: dayjs(dateRange.from).startOf('day').toISOString(),
        createdBefore: dayjs(dateRange.to).add(1, 'day').startOf('day').toISOString()
    })
});

/** @returns {Promise<import('./schema').DumpSummary>} */
const fetchSummary = async (client, params) => (await client.get('/dumps/summary', {params})).data;

/** @param {{filter: DumpFilter, isEnabled?: boolean}} options */
export const useSummaryQuery = ({filter, isEnabled = true}) => {
    const client = useApiClient();
    const params = buildFilterParams(filter);
    return useQuery({
        queryKey: [QueryScope.SEARCH, 'summary', params],
        queryFn: () => fetchSummary(client, params),
        enabled: isEnabled,
        gcTime: SEARCH_GC_TIME_MS
    });
};
