import {dragMap} from '../e2e/support/mapFeatures';
import {
    fillReport,
    openReportForm,
    pickGalleryFiles,
    submitReport,
    takePhoto
} from '../e2e/support/reportFlow';
import {defineState, expect, waitForText} from './defineState';

const MAIN = {isMain: true};
const NOTE = 'Tyres and bags behind the garages, next to the footpath.';

const scrollToAnonymity = ({page}) => page.getByRole('switch').scrollIntoViewIfNeeded();

/** Opens the report form in the demo town, so reachState must send nothing. */
const defineReportState = (name, {device, login, isMain}, reachState) =>
    defineState(
        `report-${name}`,
        async fixtures => {
            const session = login && (await fixtures.api.signInAs(login));
            await fixtures.app.launch({device, session});
            await openReportForm(fixtures);
            await reachState(fixtures);
        },
        {isMain}
    );

const defineDeviceState = (name, options, expectedKey) =>
    defineReportState(name, options, fixtures => waitForText(fixtures, expectedKey));

const defineUpdateState = (name, {placeName, buttonKey}, reachState) =>
    defineState(
        `report-${name}`,
        async fixtures => {
            const {app, api, t} = fixtures;
            const {id} = await api.findDemoDump(placeName);
            await app.launch({session: await api.signInAs('demo'), path: `/dumps/${id}`});
            await app.pressControl(t(buttonKey));
            await reachState(fixtures);
        },
        MAIN
    );

defineDeviceState('empty', MAIN, 'report.location.dragToAdjust');
defineDeviceState('locating', {device: {gps: 'searching'}}, 'report.location.locating');
defineDeviceState('inaccurate', {...MAIN, device: {accuracyM: 120}}, 'report.location.confirm');
defineDeviceState('no-map', {device: {accuracyM: 120, hasMap: false}}, 'report.location.confirm');
defineDeviceState('no-fix', {device: {gps: 'failed'}}, 'report.location.failed');
defineDeviceState(
    'location-denied',
    {device: {locationPermission: 'denied'}},
    'report.location.denied'
);
defineDeviceState(
    'camera-denied',
    {device: {cameraPermission: 'denied'}},
    'report.photos.cameraDenied'
);
defineDeviceState(
    'library-denied',
    {device: {photoLibraryPermission: 'denied'}},
    'report.photos.galleryDenied'
);
defineDeviceState(
    'both-denied',
    {device: {cameraPermission: 'denied', photoLibraryPermission: 'denied'}},
    'report.photos.bothDeniedTitle'
);

defineReportState('filled', MAIN, async fixtures => {
    await fillReport(fixtures, {size: 'wheelbarrow', types: ['plastic', 'household']});
});

defineReportState('signed-in', {...MAIN, login: 'demo'}, async fixtures => {
    await fillReport(fixtures, {types: ['household', 'hazardous'], note: NOTE});
    await scrollToAnonymity(fixtures);
});

defineReportState('anonymous-forced', {}, scrollToAnonymity);

defineReportState('two-photos', MAIN, async fixtures => {
    await takePhoto(fixtures, 1);
    await takePhoto(fixtures, 2);
});

defineReportState('gallery-photos', {}, async fixtures => {
    const paths = ['sofa', 'brickworks', 'ravine'].map(name => `dev/pictures/${name}.jpg`);
    await pickGalleryFiles(fixtures, paths);
    await waitForText(fixtures, 'report.location.galleryHint');
});

defineReportState('compressing', {}, async ({page, app, t}) => {
    await page.evaluate(() => {
        window.createImageBitmap = () => new Promise(() => {});
    });
    await pickGalleryFiles({app, t}, ['dev/pictures/sofa.jpg']);
    await expect(page.getByLabel(t('report.photos.compressing'))).toBeVisible();
});

defineReportState('unreadable-photo', {}, async fixtures => {
    const file = {name: 'text.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image')};
    await pickGalleryFiles(fixtures, [file]);
    await waitForText(fixtures, 'report.photos.unreadable');
});

defineReportState('pin-moved', {device: {isAirplaneMode: true}}, async fixtures => {
    await waitForText(fixtures, 'report.location.dragToAdjust');
    await dragMap(fixtures.page, {x: -60, y: 0});
    await waitForText(fixtures, 'report.location.reset');
});

defineReportState('errors', {device: {gps: 'searching'}}, async ({app, t}) => {
    await app.pressControl(t('report.submit'));
    await waitForText({app, t}, 'report.photos.required');
});

defineReportState('errors-scrolled', MAIN, async ({app, t}) => {
    await fillReport({app, t}, {types: [], note: NOTE.repeat(9)});
    await app.getByText(t('report.photos.label')).scrollIntoViewIfNeeded();
    await app.pressControl(t('report.submit'));
    await expect(app.getByText(t('report.types.required'))).toBeInViewport();
});

defineReportState('discard', {}, async ({app, t}) => {
    await takePhoto({app, t});
    await app.pressControl(t('common.close'));
    await expect(app.getByText(t('common.keepEditing'))).toBeInViewport();
});

defineReportState('storage-full', {...MAIN, device: {isStorageFull: true}}, async ({app, t}) => {
    await fillReport({app, t});
    await app.pressControl(t('report.submit'));
    await waitForText({app, t}, 'report.saveFailed');
});

defineReportState('saved-offline', {device: {isAirplaneMode: true}}, async fixtures => {
    await submitReport(fixtures);
    await waitForText(fixtures, 'report.savedOffline');
});

defineReportState('picker', MAIN, async ({app, t}) => {
    await waitForText({app, t}, 'report.location.dragToAdjust');
    await app.pressControl(t('report.location.openPicker'));
    await waitForText({app, t}, 'report.picker.confirm');
});

defineReportState(
    'picker-error',
    {device: {hasMap: false, gps: 'failed'}},
    async ({page, app, t}) => {
        await app.pressControl(t('report.location.place'));
        await page.getByRole('textbox', {name: t('report.picker.coordinates')}).fill('148.1, 17.1');
        await app.pressControl(t('report.picker.confirm'));
        await waitForText({app, t}, 'report.picker.errors.latitude');
    }
);

defineReportState('camera', MAIN, async ({app, t}) => {
    await app.pressControl(t('report.photos.camera'));
    await waitForText({app, t}, 'camera.hint');
});

defineReportState('camera-capturing', {}, async ({page, app, t}) => {
    await page.evaluate(() => {
        const {CameraView} = window.preview.services;
        window.preview.services.CameraView = ({ref, ...props}) => {
            ref.current = {capturePhoto: () => new Promise(() => {})};
            return CameraView(props);
        };
    });
    await app.pressControl(t('report.photos.camera'));
    await app.pressControl(t('camera.shutter'));
    await expect(page.getByRole('button', {name: t('camera.shutter')})).toBeDisabled();
});

defineReportState('no-camera', {device: {hasCamera: false}}, async ({app, t}) => {
    await app.pressControl(t('report.photos.camera'));
    await waitForText({app, t}, 'camera.unavailableTitle');
});

const openDuplicateSheet = async ({app, api, t}, placeName) => {
    const {lat, lng} = await api.findDemoDump(placeName);
    await app.launch({device: {lat: lat + 0.00009, lng}});
    await openReportForm({app, t});
    await expect(app.getByText(t('report.duplicate.dismiss'))).toBeInViewport();
};

defineState('report-duplicate', fixtures => openDuplicateSheet(fixtures, 'Willow Lane'), MAIN);

defineState('report-duplicate-chosen', async ({app, api, t}) => {
    await openDuplicateSheet({app, api, t}, 'Willow Lane');
    await app.pressControl(t('report.duplicate.update'));
    await takePhoto({app, t});
});

defineUpdateState(
    'still-here',
    {placeName: 'River Path', buttonKey: 'dumpDetail.stillHere'},
    takePhoto
);

defineUpdateState(
    'mark-cleaned',
    {placeName: 'Willow Lane', buttonKey: 'dumpDetail.markCleaned'},
    fixtures => waitForText(fixtures, 'report.effect.clean')
);
