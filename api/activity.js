import {useInfiniteQuery} from '@tanstack/react-query';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';

/** @returns {Promise<import('./schema').ActivityPage>} */
const fetchActivityPage = async (client, cursor) =>
    (await client.get('/me/activity', {params: {cursor}})).data;

const listItems = data => data.pages.flatMap(page => page.items);

/** data is the account's ActivityItems, newest first. With a userId of null nothing is fetched. */
export const useActivityQuery = (userId, options) => {
    const client = useApiClient();
    return useInfiniteQuery({
        queryKey: [QueryScope.ACCOUNT, 'activity', userId],
        queryFn: ({pageParam}) => fetchActivityPage(client, pageParam),
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
        select: listItems,
        enabled: userId !== null,
        ...options
    });
};
