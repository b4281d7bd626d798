import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
    persistQueryClientRestore,
    persistQueryClientSubscribe
} from '@tanstack/react-query-persist-client';
import {isCallerQuery} from './invalidation';
import {QueryScope} from './queryKeys';

const STALE_TIME_MS = 60_000;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// A new value discards caches that hold responses of an older shape.
const FORMAT_VERSION = '1';
// Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_CACHE_LENGTH = 650_000;

export const createQueryClient = () =>
    new QueryClient({
        defaultOptions: {
            // networkMode 'always' makes an offline request fail instead of pausing,
            // so that screens have one error state, with Retry, for both causes.
            queries: {
                networkMode: 'always',
                refetchOnReconnect: true,
                retry: false,
                staleTime: STALE_TIME_MS,
                gcTime: MAX_AGE_MS
            },
            mutations: {networkMode: 'always', gcTime: 0}
        }
    });

/** Keeps the most recently fetched queries that fit within MAX_CACHE_LENGTH. */
const serializeCache = (cache, userId) => {
    const newestFirst = [...cache.clientState.queries].sort(
        (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt
    );
    const queries = [];
    let remainingLength = MAX_CACHE_LENGTH;
    for (const query of newestFirst) {
        const entry = {...query, state: {...query.state, status: 'success', error: null}};
        const {length} = JSON.stringify(entry);
        if (length <= remainingLength) {
            queries.push(entry);
            remainingLength -= length;
        }
    }
    return JSON.stringify({...cache, userId, clientState: {mutations: [], queries}});
};

const parseCache = (text, userId) => {
    const cache = JSON.parse(text);
    // The write that follows a sign-out can fail, or the app can end before it.
    const queries = cache.clientState.queries.filter(
        query => cache.userId === userId || !isCallerQuery(query)
    );
    for (const {state} of queries) {
        // After the clock is set back, data would count as fresh until the clock catches up.
        state.isInvalidated ||= state.dataUpdatedAt > Date.now();
    }
    return {...cache, clientState: {mutations: [], queries}};
};

/** Restores the cache from storage and saves its changes. Resolves with an unsubscribe function. */
export const persistQueryCache = async (queryClient, storage, getUserId) => {
    const options = {
        queryClient,
        persister: createAsyncStoragePersister({
            storage,
            serialize: cache => serializeCache(cache, getUserId()),
            deserialize: text => parseCache(text, getUserId())
        }),
        buster: FORMAT_VERSION,
        maxAge: MAX_AGE_MS,
        dehydrateOptions: {
            // The default omits a query whose last refetch failed, although it still has data.
            shouldDehydrateQuery: ({queryKey: [scope], state}) =>
                state.data !== undefined && scope !== QueryScope.SEARCH
        }
    };
    // The library removes an unreadable cache and rethrows; the app then starts without one.
    await persistQueryClientRestore(options).catch(() => {});
    return persistQueryClientSubscribe(options);
};
