import {useQuery} from '@tanstack/react-query';
import {ApiError} from './ApiError';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** @returns {Promise<import('./schema').DumpDetail>} */
const fetchDump = async (client, dumpId) => {
    // A link can carry any text, and a dumpId such as 'summary' would reach another route.
    if (!UUID_PATTERN.test(dumpId)) {
        const message = `dumpId must be a UUID, received ${dumpId}`;
        throw new ApiError({status: 404, code: 'dump_not_found', message});
    }
    return (await client.get(`/dumps/${dumpId}`)).data;
};

export const isDumpRemoved = ({error}) => error?.code === 'dump_not_found';

export const useDumpQuery = (dumpId, options) => {
    const client = useApiClient();
    return useQuery({
        queryKey: [QueryScope.DUMP, dumpId],
        queryFn: async ({client: queryClient, queryKey}) => {
            try {
                return await fetchDump(client, dumpId);
            } catch (error) {
                if (isDumpRemoved({error})) {
                    // A failed query keeps its data, which would bring the dump back when offline.
                    queryClient.getQueryCache().find({queryKey})?.setState({data: undefined});
                }
                throw error;
            }
        },
        ...options
    });
};

/**
 * Lists the reported dumps within 30 m, nearest first.
 *
 * @returns {Promise<import('./schema').DumpListItem[]>}
 */
export const fetchDuplicates = async (client, {lat, lng}) =>
    (await client.post('/dumps/check', undefined, {params: {lat, lng}})).data.items;
