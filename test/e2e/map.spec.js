import {SECOND_API_URL} from './support/addresses';
import {createTestApi} from './support/createTestApi';
import {expect, test} from './support/fixtures';
import {moveCamera, tapCluster, tapPin, waitForCluster, waitForPin} from './support/mapFeatures';

// The first pong confirms that the server has the subscription.
const waitForSubscription = async page => {
    const socket = await page.waitForEvent('websocket', candidate =>
        candidate.url().endsWith('/live')
    );
    await socket.waitForEvent('framereceived', frame => frame.payload === 'pong');
};

test('tapping the cluster of a cleaned and a reported dump at one point lists both', async ({
    app,
    api,
    page,
    emptySite
}) => {
    const {dumpId} = await api.reportDump({...emptySite, placeName: 'Old heap'});
    await api.cleanDump(dumpId);
    await api.reportDump({...emptySite, placeName: 'New heap'});
    await app.launch({device: emptySite});

    await tapCluster(page, {dumpCount: 2, cleanedCount: 1});

    await expect(page.getByRole('button', {name: /heap/})).toHaveText([
        /Reported.*New heap/,
        /Cleaned.*Old heap/
    ]);
});

test('tapping a cluster zooms in until its pins are apart', async ({app, api, page, emptySite}) => {
    await api.reportDump(emptySite);
    const {dumpId} = await api.reportDump({...emptySite, lat: emptySite.lat + 0.0005});
    await app.launch({device: emptySite});

    await tapCluster(page, {dumpCount: 2});

    expect(await waitForPin(page, {dumpId})).toMatchObject({status: 'reported'});
});

test('a cluster sums the dumps of its grid cells', async ({app, api, page, emptySite}) => {
    const reportAt = offset => api.reportDump({lat: emptySite.lat + offset, lng: emptySite.lng});
    const [{dumpId}] = await Promise.all([0.001, 0.0015, 0.002, 0.0025].map(reportAt));
    await api.cleanDump(dumpId);
    await app.launch({device: {gps: 'searching'}});

    await moveCamera(page, {center: emptySite, zoom: 11});

    const cluster = await waitForCluster(page, {dumpCount: 4, cleanedCount: 1});
    expect(cluster.point_count).toBeLessThan(4);
});

test('pins on both sides of the antimeridian are drawn', async ({
    app,
    api,
    page,
    emptySite: {lat}
}) => {
    const west = await api.reportDump({lat, lng: 179.998});
    const east = await api.reportDump({lat, lng: -179.998});

    await app.launch({device: {lat, lng: 179.9999}});

    const pins = [
        await waitForPin(page, {dumpId: west.dumpId}),
        await waitForPin(page, {dumpId: east.dumpId})
    ];
    expect(pins).toMatchObject([{status: 'reported'}, {status: 'reported'}]);
});

test('the preview card leaves its pin visible', async ({app, api, page, emptySite}) => {
    const position = {lat: emptySite.lat - 0.009, lng: emptySite.lng - 0.002};
    const {dumpId} = await api.reportDump({...position, placeName: 'South Gate'});
    await app.launch({device: emptySite});

    await tapPin(page, {dumpId});

    const card = await page.getByRole('button', {name: /South Gate/}).boundingBox();
    await expect.poll(async () => (await waitForPin(page, {dumpId})).y).toBeLessThan(card.y);
});

test('a cleaning sent to another server process turns the pin green', async ({
    app,
    api,
    page,
    emptySite
}) => {
    const {dumpId} = await api.reportDump(emptySite);
    await Promise.all([waitForSubscription(page), app.launch({device: emptySite})]);
    await waitForPin(page, {dumpId, status: 'reported'});

    await createTestApi(SECOND_API_URL).cleanDump(dumpId);

    await expect.poll(() => waitForPin(page, {dumpId})).toMatchObject({status: 'cleaned'});
});
