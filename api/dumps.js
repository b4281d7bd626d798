import {useQuery} from '@tanstack/react-query';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';

/** @returns {Promise<import('./schema').DumpDetail>} */
const fetchDump = async (client, dumpId) =>
    (await client.get(`/dumps/${encodeURIComponent(dumpId)}`)).data;

export const useDumpQuery = dumpId => {
    const client = useApiClient();
    return useQuery({
        queryKey: [QueryScope.DUMP, dumpId],
        queryFn: () => fetchDump(client, dumpId)
    });
};

/**
 * Lists the reported dumps within 30 m, nearest first.
 *
 * @returns {Promise<import('./schema').DumpListItem[]>}
 */
export const fetchDuplicates = async (client, {lat, lng}) =>
    (await client.post('/dumps/check', undefined, {params: {lat, lng}})).data.items;
