import {fireEventAsync, screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {buildPointFeature} from '../../screens/components/map';
import {MAX_MAP_ZOOM} from '../../utils/viewports';
import {emulateBackButton} from '../support/backButton';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {delayResponses} from '../support/serverControls';
import {fireMapEvent, getMap, launchMap, listFeatures, pressFirstPin} from './support';

const queryCard = () => screen.queryByRole('button', {name: /Willow Lane/});

const launchWithDump = async (dumpFields, appOptions) => {
    const app = createTestApp(appOptions);
    app.server.addDump(dumpFields);
    await launchMap(app);
    getMap().props.handle.moveCamera.mockClear();
    return app;
};

/** Fires the onLayout of element's nearest ancestor that has one. */
const reportHeight = (element, height) =>
    fireEventAsync(element, 'layout', {nativeEvent: {layout: {height}}});

describe('the preview card', () => {
    it('shows the pressed dump with its distance', async () => {
        await launchWithDump({lat: DEMO_TOWN_CENTER.lat + 0.002});

        await pressFirstPin();

        expect(queryCard()).toHaveTextContent(/222 m/);
    });

    it('enlarges the pressed pin', async () => {
        await launchWithDump();

        await pressFirstPin();

        expect(listFeatures('selection')).toEqual(listFeatures('dumps'));
    });

    it('opens Dump Detail', async () => {
        await launchWithDump();
        await pressFirstPin();

        await pressControl(/Willow Lane/);

        expect(getRouteName()).toBe('DumpDetail');
    });

    it.each([
        ['its close button', () => pressControl('Close preview')],
        ['a press beside the pins', () => fireMapEvent('press', null)],
        ['a change of filter', () => pressControl('Cleaned', 'radio')]
    ])('closes on %s', async (name, closeCard) => {
        await launchWithDump();
        await pressFirstPin();

        await closeCard();

        expect(queryCard()).toBeNull();
    });

    it("closes on Android's back button", async () => {
        const pressBackButton = emulateBackButton();
        await launchWithDump();
        await pressFirstPin();

        await pressBackButton();

        expect(queryCard()).toBeNull();
    });

    it('shows a skeleton while the dump loads', async () => {
        const app = await launchWithDump();
        delayResponses(app.server, 'get_dump', 5_000);

        await pressFirstPin();

        expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    });

    it('loads the dump on Retry', async () => {
        const app = await launchWithDump();
        app.server.hasServerErrors = true;
        await pressFirstPin();
        app.server.hasServerErrors = false;

        await pressControl('Retry');

        expect(queryCard()).toBeOnTheScreen();
    });

    it('says that a removed dump is gone', async () => {
        const app = await launchWithDump();
        app.server.dumps.pop();

        await pressFirstPin();

        expect(screen.getByText('This dump is no longer on the map.')).toBeOnTheScreen();
    });
});

describe('layout', () => {
    const reportOverlayHeights = async () => {
        await reportHeight(getMap(), 760);
        await reportHeight(screen.getByRole('button', {name: 'Report'}), 260);
    };

    it('pans a pin out from under the card', async () => {
        await launchWithDump({lat: DEMO_TOWN_CENTER.lat - 0.004});
        await pressFirstPin();

        await reportOverlayHeights();

        const [{center}] = getMap().props.handle.moveCamera.mock.lastCall;
        expect(center.lat).toBeCloseTo(48.1367, 4);
    });

    it('keeps the camera when the pin is uncovered', async () => {
        await launchWithDump();
        await pressFirstPin();

        await reportOverlayHeights();

        expect(getMap().props.handle.moveCamera).not.toHaveBeenCalled();
    });

    it('raises the attribution above the card', async () => {
        await launchWithDump();
        await pressFirstPin();

        await reportHeight(screen.getByRole('button', {name: 'Close preview'}), 112);

        expect(getMap().props.attributionInset).toBeGreaterThan(112);
    });

    it('hides the top controls while a card with large text is open', async () => {
        await launchWithDump({}, {fontScale: 2});

        await pressFirstPin();

        expect(screen.queryByRole('radio', {name: 'All'})).toBeNull();
    });
});

describe('a press on a cluster', () => {
    const pressCluster = properties =>
        fireMapEvent('press', buildPointFeature(DEMO_TOWN_CENTER, properties));

    it('zooms past the level at which it splits', async () => {
        await launchWithDump();
        const {handle} = getMap().props;
        handle.getClusterExpansionZoom.mockResolvedValue(16);

        await pressCluster({point_count: 2, dumpCount: 2});

        expect(handle.moveCamera).toHaveBeenCalledWith({center: DEMO_TOWN_CENTER, zoom: 16.5});
    });

    it('zooms in by 2 levels on a grid cell', async () => {
        await launchMap(createTestApp(), {zoom: 6});

        await pressCluster({dumpCount: 40});

        expect(getMap().props.handle.moveCamera).toHaveBeenLastCalledWith({
            center: DEMO_TOWN_CENTER,
            zoom: 8
        });
    });

    it('lists the dumps of one spot, reported first', async () => {
        const app = createTestApp();
        app.server.addDump({status: 'cleaned', placeName: 'Old heap'});
        app.server.addDump({placeName: 'New heap'});
        await launchMap(app);
        const {handle} = getMap().props;
        handle.getClusterExpansionZoom.mockResolvedValue(MAX_MAP_ZOOM + 1);
        handle.getClusterLeaves.mockResolvedValue(listFeatures('dumps'));

        await pressCluster({point_count: 2, dumpCount: 2});

        const titles = screen.getAllByText(/heap/).map(title => title.props.children);
        expect(titles).toEqual(['New heap', 'Old heap']);
    });

    it('does nothing if the cluster no longer exists', async () => {
        await launchWithDump();
        const {handle} = getMap().props;
        handle.getClusterExpansionZoom.mockRejectedValue(new Error('no cluster with that id'));

        await pressCluster({point_count: 2, dumpCount: 2});

        expect(handle.moveCamera).not.toHaveBeenCalled();
    });
});
