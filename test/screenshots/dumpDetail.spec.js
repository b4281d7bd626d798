import {randomUUID} from 'node:crypto';
import {API_URL} from '../e2e/support/addresses';
import {abortRequests, holdRequests} from '../e2e/support/requestControls';
import {seedQueue} from '../e2e/support/seedQueue';
import {defineState, expect} from './defineState';

const HOUR_MS = 3_600_000;

const openDump = async ({app, t}, dumpId, options) => {
    await app.launch({path: `/dumps/${dumpId}`, ...options});
    await expect(app.getByText(t('dumpDetail.stillHere'))).toBeVisible();
};

const openDemoDump = async (fixtures, placeName) => {
    const {id} = await fixtures.api.findDemoDump(placeName);
    await openDump(fixtures, id);
};

const scrollToEnd = async page => {
    await expect(page.getByTestId('history-event').first()).toBeVisible();
    await page.mouse.move(150, 350);
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByTestId('history-event').last()).toBeInViewport();
};

const openViewer = async (fixtures, placeName) => {
    const {page, t} = fixtures;
    await openDemoDump(fixtures, placeName);
    await page.getByTestId('photo-carousel').getByRole('button').first().click();
    await expect(page.getByRole('button', {name: t('dumpDetail.viewer.zoomIn')})).toBeVisible();
};

const waitForSheet = ({page, t}) => page.getByRole('button', {name: t('common.cancel')}).hover();

const openMenu = async fixtures => {
    await fixtures.app.pressControl(fixtures.t('dumpDetail.menu.openForDump'));
    await waitForSheet(fixtures);
};

const openFlagSheet = async fixtures => {
    const {app, t} = fixtures;
    await openDemoDump(fixtures, 'Willow Lane');
    await openMenu(fixtures);
    await app.getByText(t('dumpDetail.menu.flag')).click();
    await app.pressControl(t('dumpDetail.flag.reason.personal_data'), 'radio');
};

defineState('dumpDetail-skeleton', async ({page, app, t}) => {
    await holdRequests(page, `${API_URL}/dumps/*`);
    await app.launch({path: `/dumps/${randomUUID()}`});
    await expect(page.getByRole('progressbar', {name: t('common.loading')})).toBeVisible();
});

defineState('dumpDetail-reported', fixtures => openDemoDump(fixtures, 'Willow Lane'), {
    isMain: true
});

defineState('dumpDetail-cleaned', fixtures => openDemoDump(fixtures, 'River Path'), {isMain: true});

defineState('dumpDetail-long-content', fixtures => openDemoDump(fixtures, 'Former Brickworks'));

defineState(
    'dumpDetail-history',
    async fixtures => {
        await openDemoDump(fixtures, 'Former Brickworks');
        await scrollToEnd(fixtures.page);
        await expect(fixtures.app.getByText('Former Brickworks')).toHaveCount(2);
    },
    {isMain: true}
);

defineState('dumpDetail-viewer', fixtures => openViewer(fixtures, 'Willow Lane'), {isMain: true});

defineState('dumpDetail-viewer-zoomed', async fixtures => {
    await openViewer(fixtures, 'Former Brickworks');
    await fixtures.app.pressControl(fixtures.t('dumpDetail.viewer.zoomIn'));
    await fixtures.app.pressControl(fixtures.t('dumpDetail.viewer.zoomIn'));
});

defineState('dumpDetail-viewer-error', async fixtures => {
    const {page, app, t} = fixtures;
    await abortRequests(page, `${API_URL}/photos/*`);
    await openViewer(fixtures, 'Willow Lane');
    await expect(app.getByText(t('dumpDetail.viewer.loadFailed'))).toBeVisible();
});

defineState('dumpDetail-pending', async fixtures => {
    const {page, app, api, emptySite, t} = fixtures;
    const {dumpId} = await api.reportDump(emptySite);
    await abortRequests(page, `${API_URL}/photos`);
    await openDump(fixtures, dumpId);
    await seedQueue(page, [{picture: 'sofa', kind: 'update', payload: {dumpId}}]);
    await expect(app.getByText(t('activity.syncState.pending'))).toBeVisible();
});

defineState(
    'dumpDetail-menu',
    async fixtures => {
        await openDemoDump(fixtures, 'Former Brickworks');
        await openMenu(fixtures);
    },
    {isMain: true}
);

defineState('dumpDetail-delete', async fixtures => {
    const {app, api, emptySite, t} = fixtures;
    const session = await api.createAccount();
    const {dumpId} = await api.reportDump({...emptySite, placeName: 'Mill Road'}, session);
    await openDump(fixtures, dumpId, {session});
    await openMenu(fixtures);
    await app.getByText(t('dumpDetail.menu.delete')).click();
    await expect(app.getByText(t('dumpDetail.delete.title'))).toBeVisible();
    await waitForSheet(fixtures);
});

defineState('dumpDetail-flag', openFlagSheet, {isMain: true});

defineState('dumpDetail-flag-failed', async fixtures => {
    const {page, app, t} = fixtures;
    await abortRequests(page, `${API_URL}/events/*/flags`);
    await openFlagSheet(fixtures);
    await app.pressControl(t('dumpDetail.flag.send'));
    await expect(page.getByRole('alert')).toBeVisible();
    await waitForSheet(fixtures);
});

defineState('dumpDetail-hidden', async fixtures => {
    const {page, app, api, emptySite, t} = fixtures;
    const {dumpId} = await api.reportDump({...emptySite, placeName: 'Mill Road'});
    await openDump(fixtures, dumpId);
    await openMenu(fixtures);
    await app.getByText(t('dumpDetail.menu.hideAuthorHint')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
});

defineState('dumpDetail-cached', async fixtures => {
    const {page, app, t} = fixtures;
    await openDemoDump(fixtures, 'Willow Lane');
    await app.setDevice({isForeground: false, isAirplaneMode: true});
    await page.clock.setSystemTime(Date.now() + HOUR_MS);
    await app.setDevice({isForeground: true});
    await expect(app.getByText(t('common.cachedData'))).toBeVisible();
});

defineState('dumpDetail-not-cached', async ({app, t}) => {
    await app.launch({path: `/dumps/${randomUUID()}`, device: {isAirplaneMode: true}});
    await expect(app.getByText(t('dumpDetail.loadFailed'))).toBeVisible();
});

defineState('dumpDetail-removed', async ({app, t}) => {
    await app.launch({path: `/dumps/${randomUUID()}`});
    await expect(app.getByText(t('dumpDetail.removed.title'))).toBeVisible();
});
