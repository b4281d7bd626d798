import {act, screen} from '@testing-library/react-native';
import {formatBbox} from '../../utils/geography';
import {expandBoundsToTiles} from '../../utils/tiles';
import {advanceTime, createTestApp, settleUpdates} from '../support/createTestApp';
import {delayResponses} from '../support/serverControls';
import {
    buildPhoneViewport,
    launchMap,
    listPinStatuses,
    pressFirstPin,
    showViewport
} from './support';

const getSocket = app => app.services.transport.openWebSocket.mock.results.at(-1).value;

const receiveFrame = async (app, data) => {
    await act(async () => getSocket(app).onmessage({data}));
    await settleUpdates();
};

const receiveChange = (app, {id, lat, lng}) =>
    receiveFrame(app, JSON.stringify({dumpId: id, lat, lng}));

const acceptConnection = app => {
    getSocket(app).onopen();
    return receiveFrame(app, 'pong');
};

const launchConnectedApp = async () => {
    const app = createTestApp();
    const dump = app.server.addDump();
    await launchMap(app, {zoom: 13});
    await acceptConnection(app);
    return {app, dump};
};

const countTileRequests = app => app.server.listRequests('get_tile').length;

describe('the connection', () => {
    it("uses the API's address", async () => {
        const {app} = await launchConnectedApp();

        expect(app.services.transport.openWebSocket.mock.calls).toEqual([
            ['wss://api.greenpin.test/live']
        ]);
    });

    it('subscribes to the tiles of a new viewport', async () => {
        const {app} = await launchConnectedApp();
        const camera = {center: {lat: 49, lng: 18}};

        await showViewport(camera);

        const bbox = formatBbox(expandBoundsToTiles(buildPhoneViewport(camera).bounds));
        expect(getSocket(app).send).toHaveBeenLastCalledWith(JSON.stringify({bbox}));
    });

    it.each([
        ['in the background', {isForeground: false}],
        ['offline', {isAirplaneMode: true}]
    ])('stays closed %s', async (name, deviceFields) => {
        const {app} = await launchConnectedApp();

        await app.setDevice(deviceFields);
        await advanceTime(120_000);

        expect(getSocket(app).close).toHaveBeenCalled();
        expect(app.services.transport.openWebSocket).toHaveBeenCalledTimes(1);
    });

    it('loads the changes that it missed once it is back', async () => {
        const {app, dump} = await launchConnectedApp();
        await app.setDevice({isForeground: false});
        app.server.addEvent(dump, {kind: 'cleaned'});
        await app.setDevice({isForeground: true});

        await acceptConnection(app);

        expect(listPinStatuses()).toEqual(['cleaned']);
    });
});

describe('a change', () => {
    it('reloads only the tile that contains it', async () => {
        const {app, dump} = await launchConnectedApp();
        const requestCount = countTileRequests(app);
        app.server.addEvent(dump, {kind: 'cleaned'});

        await receiveChange(app, dump);

        expect(listPinStatuses()).toEqual(['cleaned']);
        expect(countTileRequests(app) - requestCount).toBe(1);
    });

    it('reloads the open preview', async () => {
        const {app, dump} = await launchConnectedApp();
        await pressFirstPin();
        app.server.addEvent(dump, {kind: 'cleaned'});

        await receiveChange(app, dump);

        expect(screen.getByText('Cleaned today')).toBeOnTheScreen();
    });

    it('is not lost to a request that was already in flight', async () => {
        const {app, dump} = await launchConnectedApp();
        delayResponses(app.server, 'get_tile', 2_000);
        await showViewport({zoom: 10});
        app.server.addEvent(dump, {kind: 'cleaned'});

        await receiveChange(app, dump);
        await advanceTime(5_000);

        expect(listPinStatuses()).toEqual(['cleaned']);
    });
});

describe('a busy area', () => {
    it('costs 2 requests for a burst of 30 changes', async () => {
        const {app, dump} = await launchConnectedApp();
        const requestCount = countTileRequests(app);

        for (let index = 0; index < 30; index++) {
            await receiveChange(app, dump);
        }
        await advanceTime(5_000);

        expect(countTileRequests(app) - requestCount).toBe(2);
    });

    it('lets a request complete that is slower than the changes', async () => {
        const {app, dump} = await launchConnectedApp();
        delayResponses(app.server, 'get_tile', 3_000);
        app.server.addEvent(dump, {kind: 'cleaned'});

        for (let index = 0; index < 8; index++) {
            await receiveChange(app, dump);
            await advanceTime(500);
        }

        expect(listPinStatuses()).toEqual(['cleaned']);
    });
});
