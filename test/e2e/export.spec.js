import {readFile} from 'node:fs/promises';
import {expect, test} from './support/fixtures';
import {waitForPin} from './support/mapFeatures';

const BYTE_ORDER_MARK = '\uFEFF';
// About 330 m: too far apart to merge or to cluster, and all within the first viewport.
const DUMP_SPACING_DEGREES = 0.003;

/** Reports one dump per element of fieldSets, and opens the map on them. Resolves with their ids. */
const launchWithDumps = async ({app, api, emptySite}, fieldSets) => {
    const dumpIds = [];
    for (const [index, fields] of fieldSets.entries()) {
        const lat = emptySite.lat + (index - 1) * DUMP_SPACING_DEGREES;
        dumpIds.push((await api.reportDump({...emptySite, lat, ...fields})).dumpId);
    }
    await app.launch({device: emptySite});
    await waitForPin(app.page, {dumpId: dumpIds[0]});
    return dumpIds;
};

const readSharedFile = async (app, buttonName) => {
    const downloadPromise = app.page.waitForEvent('download');
    await app.pressControl(buttonName);
    const download = await downloadPromise;
    return readFile(await download.path(), 'utf8');
};

const listFirstCells = csv =>
    csv
        .trim()
        .split(/\r?\n/)
        .map(row => row.split(',')[0]);

const chooseFormat = async (app, name) => {
    await app.pressControl('File format, CSV');
    await app.page.getByRole('radio', {name}).click();
};

test('acceptance check 10: the CSV of a map area with 3 dumps has a header and 3 rows', async ({
    app,
    api,
    emptySite
}) => {
    await api.reportDump({...emptySite, lat: emptySite.lat + 0.08});
    const dumpIds = await launchWithDumps({app, api, emptySite}, [{}, {}, {}]);
    await api.cleanDump(dumpIds[0]);
    await app.pressControl('Export');
    await app.pressControl('All', 'radio');

    const csv = await readSharedFile(app, 'Export 3 dumps');

    const [header, ...exportedIds] = listFirstCells(csv);
    expect(header).toBe('id');
    expect(exportedIds.sort()).toEqual(dumpIds.sort());
});

test('staff pick the hazardous dumps in the list and export just those', async ({
    app,
    api,
    emptySite
}) => {
    const [, hazardousId] = await launchWithDumps({app, api, emptySite}, [
        {types: ['glass']},
        {types: ['metal', 'hazardous']},
        {types: ['metal']}
    ]);
    await app.pressControl('List', 'tab');
    await app.pressControl('Filters');
    await app.pressControl('Hazardous', 'checkbox');
    await app.pressControl('Show 1 dump');
    await app.pressControl('Export');

    const csv = await readSharedFile(app, 'Export 1 dump');

    expect(listFirstCells(csv)).toEqual(['id', hazardousId]);
});

test('the shared CSV keeps its byte order mark and a Polish note', async ({
    app,
    api,
    emptySite
}) => {
    await launchWithDumps({app, api, emptySite}, [{note: 'Łódź, "za mostem"\nprzy ścieżce'}]);
    await app.pressControl('Export');

    const csv = await readSharedFile(app, 'Export 1 dump');

    expect(csv[0]).toBe(BYTE_ORDER_MARK);
    expect(csv).toContain('"Łódź, ""za mostem""\nprzy ścieżce"');
});

test('the CSV for Excel has semicolons and decimal commas', async ({app, api, emptySite}) => {
    await launchWithDumps({app, api, emptySite}, [{}]);
    await app.pressControl('Export');
    await chooseFormat(app, 'CSV for Excel');

    const csv = await readSharedFile(app, 'Export 1 dump');

    expect(csv).toMatch(/;reported;\d+,\d+;/);
});

test('the GeoJSON file has a feature per dump', async ({app, api, emptySite}) => {
    const dumpIds = await launchWithDumps({app, api, emptySite}, [{}]);
    await app.pressControl('Export');
    await chooseFormat(app, 'GeoJSON');

    const {features} = JSON.parse(await readSharedFile(app, 'Export 1 dump'));

    expect(features.map(feature => feature.properties.id)).toEqual(dumpIds);
});

test.describe('at UTC−5', () => {
    test.use({timezoneId: 'America/Bogota'});

    test('15 May runs from 05:00Z to 05:00Z the next day', async ({app, page}) => {
        await app.launch();
        await app.pressControl('Export');
        await app.pressControl('Choose dates', 'radio');
        await app.pressControl(/^To,/);
        const requestPromise = page.waitForRequest(/summary.*createdFrom=2024/);

        await page.getByLabel('To', {exact: true}).fill('2024-05-15');

        const {searchParams} = new URL((await requestPromise).url());
        expect(Object.fromEntries(searchParams)).toMatchObject({
            createdFrom: '2024-05-15T05:00:00.000Z',
            createdBefore: '2024-05-16T05:00:00.000Z'
        });
        await expect(page.getByRole('button', {name: 'To, 15 May 2024'})).toBeVisible();
    });
});
