import {focusManager, onlineManager} from '@tanstack/react-query';
import {
    invalidateAllTilesAndDumps,
    invalidateChangedTilesAndDumps,
    invalidateLists
} from '../api/invalidation';
import {createLiveConnection} from '../api/liveConnection';
import {selectViewport} from '../reducers';
import {createBatcher} from '../utils/createBatcher';
import {formatBbox} from '../utils/geography';
import {expandBoundsToTiles} from '../utils/tiles';
import {subscribeToSelector} from './subscribeToSelector';

const MAP_REFRESH_INTERVAL_MS = 1_000;
// A list repeats the request of every page that it has loaded.
const LIST_REFRESH_INTERVAL_MS = 15_000;

/** Refreshes what other users change around the map's viewport, while online in the foreground. */
export const startLiveUpdates = ({
    services: {config, transport},
    store,
    queryClient,
    addCleanup
}) => {
    const mapBatcher = createBatcher({
        intervalMs: MAP_REFRESH_INTERVAL_MS,
        processBatch: changes => invalidateChangedTilesAndDumps(queryClient, changes)
    });
    const listBatcher = createBatcher({
        intervalMs: LIST_REFRESH_INTERVAL_MS,
        processBatch: () => invalidateLists(queryClient)
    });

    const connection = createLiveConnection({
        openSocket: () => transport.openWebSocket(`${config.apiUrl.replace(/^http/i, 'ws')}/live`),
        onChange: change => {
            mapBatcher.addItem(change);
            listBatcher.addItem();
        },
        onReconnect: () => {
            invalidateAllTilesAndDumps(queryClient);
            listBatcher.addItem();
        }
    });

    const updateSubscription = () => {
        const viewport = selectViewport(store.getState());
        const isActive = viewport && onlineManager.isOnline() && focusManager.isFocused();
        // A pan within the loaded tiles makes no request, so their whole area must stay current.
        connection.setBbox(isActive ? formatBbox(expandBoundsToTiles(viewport.bounds)) : null);
    };

    addCleanup(subscribeToSelector(store, selectViewport, updateSubscription));
    addCleanup(onlineManager.subscribe(updateSubscription));
    addCleanup(focusManager.subscribe(updateSubscription));
    addCleanup(() => connection.setBbox(null));
    addCleanup(mapBatcher.stopProcessing);
    addCleanup(listBatcher.stopProcessing);
    updateSubscription();
};
