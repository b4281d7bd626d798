import {createApiClient} from '../api/client';
import {createQueryClient, persistQueryCache} from '../api/queryClient';
import {loadStore} from '../store';
import {createSessionStorage} from './createSessionStorage';
import {loadInstallId} from './loadInstallId';
import {loadSession} from './loadSession';
import {refreshSession} from './refreshSession';
import {startAccountLocaleSync} from './startAccountLocaleSync';
import {startLiveUpdates} from './startLiveUpdates';
import {startLocalization} from './startLocalization';
import {startPushMessages} from './startPushMessages';
import {startQueue} from './startQueue';
import {trackDeviceState} from './trackDeviceState';

/**
 * Builds the objects that live as long as the app. It never waits for the network.
 *
 * @param {import('../services/types').Services} services
 * @param {(cleanup: () => void) => void} addCleanup Registers a function to run at shutdown.
 */
export const startRuntime = async (services, addCleanup) => {
    const queryClient = createQueryClient();
    addCleanup(() => queryClient.clear());
    const sessionStorage = createSessionStorage(services);
    const [store, installId] = await Promise.all([
        loadStore(services.storage.settings),
        loadInstallId(services.storage.settings, sessionStorage),
        trackDeviceState(services).then(addCleanup)
    ]);
    const session = await loadSession({sessionStorage, store, queryClient});
    addCleanup(await persistQueryCache(queryClient, services.storage.cache, session.getUserId));
    const client = createApiClient({
        apiUrl: services.config.apiUrl,
        httpAdapter: services.transport.httpAdapter,
        installId,
        session
    });

    const context = {services, store, queryClient, client, session, addCleanup};
    const i18n = startLocalization(context);
    const queue = await startQueue({...context, i18n});
    startAccountLocaleSync({...context, i18n});
    startLiveUpdates(context);
    startPushMessages(context);
    refreshSession(context);

    return {store, queryClient, client, session, i18n, queue};
};
