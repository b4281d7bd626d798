import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';
import {buildFilterParams, SEARCH_GC_TIME_MS} from './search';

/**
 * @typedef {import('../services/types').Position} Position
 *
 * @typedef {object} DumpSearch
 * @property {import('./search').DumpFilter} filter
 * @property {'distance' | 'date'} sort
 * @property {Position} [fallbackOrigin] Set only while the user's position is unknown.
 *
 * @typedef {object} DumpList
 * @property {Position} [origin] Shared by all pages, because a cursor holds a distance from it.
 * @property {import('./schema').DumpPage[]} pages
 * @property {boolean} hasStalePages The last refetch skipped the pages above the visible rows.
 */

const PAGE_SIZE = 30;
// The visible rows span at most two pages.
const REFETCHED_PAGE_COUNT = 2;

const buildQueryKey = search => [QueryScope.SEARCH, 'list', search];

/** @param {DumpList} list */
export const hasNextPage = ({pages}) => pages.at(-1).nextCursor !== null;

/** @returns {Promise<DumpList>} A copy of list with one more page. */
const appendNextPage = async (client, {filter, sort}, list) => {
    const params = {
        ...buildFilterParams(filter),
        sort,
        lat: list.origin?.lat,
        lng: list.origin?.lng,
        cursor: list.pages.at(-1)?.nextCursor
    };
    const {data: page} = await client.get('/dumps', {params});
    return {...list, pages: [...list.pages, page]};
};

/**
 * Loads a DumpList. useInfiniteQuery would refetch every loaded page; this query keeps the pages
 * above the visible rows, refetches the visible ones and drops the rest.
 *
 * @param {object} options
 * @param {DumpSearch} options.search
 * @param {boolean} options.isEnabled
 * @param {() => ?Position} options.getUserPosition Read whenever the first page is fetched.
 * @param {() => number} options.getFirstVisibleIndex
 */
export const useDumpListQuery = ({search, isEnabled, getUserPosition, getFirstVisibleIndex}) => {
    const client = useApiClient();
    const queryClient = useQueryClient();

    const fetchVisiblePages = async ({queryKey}) => {
        const {origin, pages} = queryClient.getQueryData(queryKey) ?? {pages: []};
        const keptPages = pages.slice(0, Math.trunc(getFirstVisibleIndex() / PAGE_SIZE));
        const pageCount = Math.min(pages.length, keptPages.length + REFETCHED_PAGE_COUNT);
        const hasStalePages = keptPages.length > 0;
        let list = {
            origin: hasStalePages ? origin : (getUserPosition() ?? search.fallbackOrigin),
            pages: keptPages,
            hasStalePages
        };
        do {
            list = await appendNextPage(client, search, list);
        } while (list.pages.length < pageCount && hasNextPage(list));
        return list;
    };

    return useQuery({
        queryKey: buildQueryKey(search),
        queryFn: fetchVisiblePages,
        enabled: isEnabled,
        gcTime: SEARCH_GC_TIME_MS
    });
};

/** mutate(list) appends the next page, unless a refetch has replaced list in the meantime. */
export const useNextPageMutation = search => {
    const client = useApiClient();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: list => appendNextPage(client, search, list),
        onSuccess: (extendedList, list) =>
            queryClient.setQueryData(buildQueryKey(search), currentList =>
                currentList === list ? extendedList : undefined
            )
    });
};
