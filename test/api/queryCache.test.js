import {createQueryClient, persistQueryCache} from '../../api/queryClient';
import {QueryScope} from '../../api/queryKeys';
import {createFakeKeyValueStore} from '../fakes/storageFakes';

const buildDumpKey = dumpId => [QueryScope.DUMP, dumpId];

/** Applies changeCache to a persisted client, and returns the client of the next launch. */
const restoreAfter = async changeCache => {
    jest.useFakeTimers();
    const storage = createFakeKeyValueStore();
    const [firstClient, restoredClient] = [createQueryClient(), createQueryClient()];
    await persistQueryCache(firstClient, storage, () => null);
    await changeCache(firstClient);
    await jest.advanceTimersByTimeAsync(5_000);
    await persistQueryCache(restoredClient, storage, () => null);
    return restoredClient;
};

it('restores data whose last refetch failed', async () => {
    const queryKey = buildDumpKey('a');

    const restoredClient = await restoreAfter(async client => {
        client.setQueryData(queryKey, 'cached');
        await client.prefetchQuery({
            queryKey,
            queryFn: () => Promise.reject(new Error()),
            staleTime: 0
        });
    });

    expect(restoredClient.getQueryData(queryKey)).toBe('cached');
});

it('drops the oldest queries from a cache that exceeds the storage limit', async () => {
    const restoredClient = await restoreAfter(async client => {
        for (const dumpId of ['old', 'middle', 'new']) {
            client.setQueryData(buildDumpKey(dumpId), 'x'.repeat(300_000));
            await jest.advanceTimersByTimeAsync(1);
        }
    });

    const dumpIds = restoredClient.getQueriesData({}).map(([queryKey]) => queryKey[1]);
    expect(dumpIds).toEqual(['new', 'middle']);
});

it('restores data as stale after the clock is set back', async () => {
    const queryKey = buildDumpKey('a');

    const restoredClient = await restoreAfter(client =>
        client.setQueryData(queryKey, 'cached', {updatedAt: Date.now() + 3_600_000})
    );

    expect(restoredClient.getQueryState(queryKey).isInvalidated).toBe(true);
});
