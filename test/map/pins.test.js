import {screen} from '@testing-library/react-native';
import {advanceTime, createTestApp, pressControl} from '../support/createTestApp';
import {delayResponses} from '../support/serverControls';
import {launchMap, listFeatures, listPinStatuses, showViewport} from './support';

const EMPTY_HINT = 'No dumps here yet – be the first to report';
const CACHED_NOTICE = 'Could not refresh. Showing saved data.';

const createAppWithDumps = (...statuses) => {
    const app = createTestApp();
    statuses.forEach(status => app.server.addDump({status}));
    return app;
};

describe('pins', () => {
    it('draws each dump with its status', async () => {
        await launchMap(createAppWithDumps('reported', 'cleaned'));

        expect(listPinStatuses()).toEqual(['reported', 'cleaned']);
    });

    it('counts every dump of a cleaned grid cell as cleaned', async () => {
        const app = createTestApp();
        const cell = {lat: 48.1, lng: 17.1, status: 'cleaned', dumpCount: 7, dumpId: null};
        app.server.handlers.get_tile = () => ({points: [cell]});

        await launchMap(app, {zoom: 8});

        expect(listFeatures('dumps')[0].properties).toEqual({
            status: 'cleaned',
            dumpCount: 7,
            cleanedCount: 7
        });
    });

    it('filters by status without a request', async () => {
        const app = createAppWithDumps('reported', 'cleaned');
        await launchMap(app);
        const requestCount = app.server.listRequests().length;

        await pressControl('Cleaned', 'radio');

        expect(listPinStatuses()).toEqual(['cleaned']);
        expect(app.server.listRequests()).toHaveLength(requestCount);
    });

    it('makes no request when the user pans back', async () => {
        const app = createAppWithDumps('reported');
        await launchMap(app);
        await showViewport({center: {lat: 49, lng: 18}});
        const requestCount = app.server.listRequests().length;

        await showViewport();

        expect(listPinStatuses()).toEqual(['reported']);
        expect(app.server.listRequests()).toHaveLength(requestCount);
    });
});

describe('tiles without data', () => {
    it('draws each dump of a cached ancestor once while the tiles load', async () => {
        const app = createAppWithDumps('reported');
        await launchMap(app, {zoom: 8});
        delayResponses(app.server, 'get_tile', 5_000);

        await showViewport({zoom: 13});

        expect(listPinStatuses()).toEqual(['reported']);
    });

    it('prefers the nearest cached ancestor offline', async () => {
        const app = createAppWithDumps('reported');
        await launchMap(app, {zoom: 5});
        app.server.addDump({status: 'cleaned'});
        await showViewport({zoom: 9});
        await app.setDevice({isAirplaneMode: true});

        await showViewport({zoom: 13});

        expect(listPinStatuses()).toEqual(['reported', 'cleaned']);
    });

    it('keeps the dumps of cached descendants when the user zooms out offline', async () => {
        const app = createAppWithDumps('reported');
        await launchMap(app, {zoom: 14});
        await app.setDevice({isAirplaneMode: true});

        await showViewport({zoom: 12});

        expect(listPinStatuses()).toEqual(['reported']);
    });
});

describe('hints', () => {
    it('shows the loading hint, not the empty hint, before the answer', async () => {
        const app = createTestApp();
        delayResponses(app.server, 'get_tile', 5_000);

        await launchMap(app);

        expect(screen.getByText('Looking for dumps…')).toBeOnTheScreen();
        expect(screen.queryByText(EMPTY_HINT)).toBeNull();
    });

    it('shows the empty hint when the only dump is out of view', async () => {
        const app = createTestApp();
        app.server.addDump({lat: 48.143});

        await launchMap(app, {zoom: 19});

        expect(listPinStatuses()).toEqual(['reported']);
        expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
    });

    it('says so when nothing matches the filter', async () => {
        await launchMap(createAppWithDumps('reported'));

        await pressControl('Cleaned', 'radio');

        expect(screen.getByText('No cleaned dumps here yet')).toBeOnTheScreen();
    });

    it('resets the filter with Show all', async () => {
        await launchMap(createAppWithDumps('cleaned'));
        await pressControl('Reported', 'radio');

        await pressControl('Show all');

        expect(listPinStatuses()).toEqual(['cleaned']);
    });
});

describe('errors', () => {
    it('shows an error, not the empty hint, when the first request fails', async () => {
        await launchMap(createTestApp({device: {hasServerErrors: true}}));

        expect(screen.getByText('Could not load the dumps here.')).toBeOnTheScreen();
        expect(screen.queryByText(EMPTY_HINT)).toBeNull();
    });

    it('shows the cached dumps after an offline restart', async () => {
        const app = createAppWithDumps('reported');
        await launchMap(app);
        await app.setDevice({isAirplaneMode: true});
        await advanceTime(120_000);

        await app.restart();

        expect(listPinStatuses()).toEqual(['reported']);
        expect(screen.getByText(CACHED_NOTICE)).toBeOnTheScreen();
    });

    it('loads the dumps on Retry', async () => {
        const app = createAppWithDumps('reported');
        app.server.hasServerErrors = true;
        await launchMap(app);
        app.server.hasServerErrors = false;

        await pressControl('Retry');

        expect(listPinStatuses()).toEqual(['reported']);
        expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
    });
});
