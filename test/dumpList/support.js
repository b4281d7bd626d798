import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {fireMapEvent} from '../map/support';
import {advanceTime, createTestApp, navigateTo, settleUpdates} from '../support/createTestApp';

// FlashList's Jest set-up measures every row as this high.
const ROW_HEIGHT = 100;
// FlashList finishes its first layout in an animation frame.
const FRAME_DURATION_MS = 17;

export const VIEWPORT = {
    center: {lat: 48.15, lng: 17.15},
    zoom: 12,
    bounds: {west: 17, south: 48, east: 17.3, north: 48.3}
};
export const VIEWPORT_BBOX = '17.000000,48.000000,17.300000,48.300000';

/** Adds "Dump 1", "Dump 2" and so on, each farther from the user and newer than the previous. */
export const addNumberedDumps = (server, count) =>
    Array.from({length: count}, (_, index) =>
        server.addDump({
            placeName: `Dump ${index + 1}`,
            lat: DEMO_TOWN_CENTER.lat + (index + 1) / 1000,
            createdAt: new Date(2027, 0, 1, 0, index).toISOString()
        })
    );

export const panMap = viewport => fireMapEvent('viewportChange', viewport);

/** Launches the app, lets the map settle on viewport, and opens the route. */
export const launchFromMap = async (app, routeName, viewport = VIEWPORT) => {
    await app.launch();
    await panMap(viewport);
    await navigateTo(routeName);
    await advanceTime(FRAME_DURATION_MS);
};

export const exceedExportLimit = server => {
    const summarizeDumps = server.handlers.get_dump_summary;
    server.handlers.get_dump_summary = request => ({
        ...summarizeDumps(request),
        totalCount: 10_001,
        exceedsLimit: true
    });
};

export const listRowTitles = () =>
    screen.queryAllByText(/^Dump \d+$/).map(title => title.props.children);

export const scrollToRow = async rowIndex => {
    await fireEventAsync.scroll(screen.getByTestId('dump-list'), {
        nativeEvent: {contentOffset: {x: 0, y: rowIndex * ROW_HEIGHT}}
    });
    await settleUpdates();
};

export const getRefreshControl = () => screen.getByTestId('dump-list').props.refreshControl;

export const pullToRefresh = async () => {
    await act(async () => {
        getRefreshControl().props.onRefresh();
    });
    await settleUpdates();
};

export const launchList = async (dumpCount, appOptions) => {
    const app = createTestApp(appOptions);
    addNumberedDumps(app.server, dumpCount);
    await launchFromMap(app, 'DumpList');
    return app;
};
