import {focusManager, onlineManager} from '@tanstack/react-query';

/**
 * Feeds React Query's two managers, which are the app's only record of connectivity and
 * foreground state. Resolves with an unsubscribe function.
 *
 * @param {import('../services/types').Services} services
 */
export const trackDeviceState = async ({connectivity, lifecycle}) => {
    // After a failed check, a request is the better test.
    const refreshConnectivity = async () =>
        onlineManager.setOnline(await connectivity.checkOnline().catch(() => true));

    focusManager.setFocused(lifecycle.isForeground());
    await refreshConnectivity();

    const unsubscribeConnectivity = connectivity.subscribe(isOnline =>
        onlineManager.setOnline(isOnline)
    );
    const unsubscribeLifecycle = lifecycle.subscribe(isForeground => {
        focusManager.setFocused(isForeground);
        // iOS delivers no connectivity events to a suspended app.
        if (isForeground) {
            refreshConnectivity();
        }
    });
    return () => {
        unsubscribeConnectivity();
        unsubscribeLifecycle();
    };
};
