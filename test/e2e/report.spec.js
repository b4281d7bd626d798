import {expect, test} from './support/fixtures';
import {dragMap, tapPin, waitForPin} from './support/mapFeatures';
import {
    fillReport,
    openReportForm,
    pickGalleryFiles,
    submitReport,
    submitUpdate
} from './support/reportFlow';

const waitForDumpAt = async (api, position) => {
    await expect.poll(() => api.listDumpsAt(position)).toHaveLength(1);
    const [{id}] = await api.listDumpsAt(position);
    return api.getDump(id);
};

test('acceptance check 1: an offline report of 6 taps survives a restart and becomes a red pin', async ({
    page,
    app,
    api,
    emptySite
}) => {
    await app.launch({device: {...emptySite, isAirplaneMode: true}});

    await app.pressControl('Report');
    await app.pressControl('Camera');
    await app.pressControl('Take photo');
    await app.pressControl('Bag', 'radio');
    await app.pressControl('Plastic', 'checkbox');
    await app.pressControl('Submit');
    await expect(page.getByText('1 report waiting')).toBeVisible();
    await page.reload();
    await expect(page.getByText('1 report waiting')).toBeVisible();
    await app.setDevice({isAirplaneMode: false});

    const {dumpId} = await waitForPin(page, {status: 'reported'});
    expect(await api.getDump(dumpId)).toMatchObject({
        ...emptySite,
        size: 'bag',
        types: ['plastic'],
        events: [{kind: 'created', photos: [expect.anything()]}]
    });
});

test('acceptance check 2: a signed-out report shows no name', async ({
    page,
    app,
    api,
    emptySite,
    t
}) => {
    await app.launch({device: emptySite});
    await openReportForm({app, t});
    await submitReport({app, t});

    await tapPin(page, {status: 'reported'});
    await page.getByRole('button', {name: /Bag · Plastic/}).click();

    await expect(app.getByText('History')).toBeVisible();
    // A name would follow the entry's date, after a separator.
    await expect(app.getByText(/^\d+ \w+ \d{4}$/)).toBeVisible();
    expect((await waitForDumpAt(api, emptySite)).events).toMatchObject([{authorName: null}]);
});

test('acceptance check 5: a dump 10 m away is offered for an update', async ({
    app,
    api,
    emptySite,
    t
}) => {
    const {dumpId} = await api.reportDump({...emptySite, lat: emptySite.lat + 0.00009});
    await app.launch({device: emptySite});

    await openReportForm({app, t});
    await app.pressControl('Update that dump instead');
    await submitUpdate({app, t});

    await expect
        .poll(() => api.getDump(dumpId))
        .toMatchObject({events: [{kind: 'created'}, {kind: 'update'}]});
});

test('acceptance check 6: Submit without a photo is blocked', async ({app, emptySite, t}) => {
    await app.launch({device: emptySite});
    await openReportForm({app, t});
    await app.pressControl('Bag', 'radio');
    await app.pressControl('Other', 'checkbox');

    await app.pressControl('Submit');

    await expect(app.getByText('Add at least one photo')).toBeInViewport();
});

test('acceptance check 8: with location denied, the pin is placed manually', async ({
    page,
    app,
    api,
    emptySite,
    t
}) => {
    await app.launch({device: {locationPermission: 'denied'}});
    await openReportForm({app, t});
    await expect(page.getByText('Place the pin manually')).toBeVisible();

    await app.pressControl('Place the pin');
    await page
        .getByRole('textbox', {name: 'Coordinates'})
        .fill(`${emptySite.lat}N ${emptySite.lng}E`);
    await app.pressControl('Use this position');
    await submitReport({app, t});

    expect(await waitForDumpAt(api, emptySite)).toMatchObject({...emptySite, accuracyM: null});
});

test('dragging the mini-map to the left moves the report to the east', async ({
    page,
    app,
    api,
    emptySite,
    t
}) => {
    await app.launch({device: emptySite});
    await openReportForm({app, t});
    await expect(app.getByText('Within 8 m')).toBeVisible();

    await dragMap(page, {x: -20, y: 0});
    await submitReport({app, t});

    expect((await waitForDumpAt(api, emptySite)).lng).toBeGreaterThan(emptySite.lng);
});

test('a file from the gallery reaches the server', async ({app, api, emptySite, t}) => {
    await app.launch({device: emptySite});
    await openReportForm({app, t});
    await fillReport({app, t});

    await pickGalleryFiles({app, t}, ['dev/pictures/sofa.jpg']);
    await expect(app.getByText('2 of 3')).toBeVisible();
    await app.pressControl('Submit');

    expect((await waitForDumpAt(api, emptySite)).events[0].photos).toHaveLength(2);
});
