import {
    moveCamera,
    tapCluster,
    tapPin,
    waitForCluster,
    waitForPendingPin,
    waitForPin
} from '../e2e/support/mapFeatures';
import {holdRequests} from '../e2e/support/requestControls';
import {seedQueue} from '../e2e/support/seedQueue';
import {FAILED_FIELDS} from '../support/buildQueuedAction';
import {defineState, expect} from './defineState';

const launchInTown = async ({app, page}) => {
    await app.launch();
    await waitForPin(page);
};

const tapDemoDump = async ({api, page}, placeName) => {
    const {id, lat, lng} = await api.findDemoDump(placeName);
    await moveCamera(page, {center: {lat, lng}, zoom: 15});
    await tapPin(page, {dumpId: id});
};

const launchWithReport = async ({app, page}, {device, fields}) => {
    await launchInTown({app, page});
    // The reload that follows needs the dumps in the persisted cache.
    await page.waitForFunction(() =>
        Object.entries(localStorage).some(
            ([key, value]) => key.startsWith('cache/') && value.includes('dumpCount')
        )
    );
    await app.setDevice(device ?? {});
    const location = {lat: 48.1426, lng: 17.0998, placeName: null};
    await seedQueue(page, [{picture: 'bags', location, ...fields}]);
    await waitForPendingPin(page);
    await waitForPin(page);
};

defineState('map-pins', launchInTown, {isMain: true});

defineState('map-clusters', async ({app, page}) => {
    await launchInTown({app, page});
    await moveCamera(page, {zoom: 12.6});
    await waitForCluster(page);
});

defineState('map-overview', async ({app, page}) => {
    await app.launch({device: {locationPermission: 'denied'}});
    await waitForCluster(page);
});

defineState('map-loading', async ({app, page, t}) => {
    await holdRequests(page, '**/tiles/**');
    await app.launch();
    await expect(app.getByText(t('map.loading'))).toBeVisible();
});

defineState(
    'map-preview',
    async ({app, api, page}) => {
        await launchInTown({app, page});
        await tapDemoDump({api, page}, 'Willow Lane');
        await expect(app.getByText('Willow Lane')).toBeVisible();
    },
    {isMain: true}
);

defineState(
    'map-preview-hazardous',
    async ({app, api, page}) => {
        await launchInTown({app, page});
        await tapDemoDump({api, page}, 'Former Brickworks');
        await expect(app.getByText('Former Brickworks')).toBeVisible();
    },
    {isMain: true}
);

defineState('map-preview-loading', async ({app, api, page, t}) => {
    await launchInTown({app, page});
    await holdRequests(page, '**/dumps/*');
    await tapDemoDump({api, page}, 'Willow Lane');
    await expect(page.getByRole('button', {name: t('map.preview.close')})).toBeVisible();
});

defineState('map-preview-offline', async ({app, api, page, t}) => {
    await launchInTown({app, page});
    await app.setDevice({isAirplaneMode: true});
    await tapDemoDump({api, page}, 'Willow Lane');
    await expect(app.getByText(t('errors.network'))).toBeVisible();
});

defineState(
    'map-same-spot',
    async ({app, api, page}) => {
        const {lat, lng} = await api.findDemoDump('Garage Row');
        await launchInTown({app, page});
        await moveCamera(page, {center: {lat, lng}, zoom: 16});
        await tapCluster(page, {dumpCount: 2, cleanedCount: 1});
        await expect(app.getByText('Garage Row')).toHaveCount(2);
    },
    {isMain: true}
);

defineState('map-empty', async ({app, page, t}) => {
    await page.route('**/tiles/**', route => route.fulfill({json: {points: []}}));
    await app.launch();
    await expect(app.getByText(t('map.empty'))).toBeVisible();
});

defineState('map-no-match', async ({app, api, page, t}) => {
    const {lat, lng} = await api.findDemoDump('Willow Lane');
    await launchInTown({app, page});
    await moveCamera(page, {center: {lat, lng}, zoom: 17});
    await app.pressControl(t('dump.statusFilter.cleaned'), 'radio');
    await expect(app.getByText(t('map.noMatch.cleaned'))).toBeVisible();
});

defineState(
    'map-banner-offline',
    async ({app, page, t}) => {
        await launchWithReport({app, page}, {device: {isAirplaneMode: true}});
        await expect(app.getByText(t('map.banner.offline', {count: 1}))).toBeVisible();
    },
    {isMain: true}
);

defineState('map-banner-sending', async ({app, page, t}) => {
    await holdRequests(page, '**/photos');
    await launchWithReport({app, page}, {});
    await expect(app.getByText(t('map.banner.sending', {count: 1}))).toBeVisible();
});

defineState('map-banner-failed', async ({app, page, t}) => {
    await launchWithReport({app, page}, {fields: FAILED_FIELDS});
    await expect(app.getByText(t('map.banner.failed', {count: 1}))).toBeVisible();
});

defineState('map-cached', async ({app, page, t}) => {
    await launchInTown({app, page});
    await app.setDevice({isAirplaneMode: true});
    await moveCamera(page, {zoom: 13.4});
    await expect(app.getByText(t('common.cachedData'))).toBeVisible();
});

defineState('map-error', async ({app, t}) => {
    await app.launch({device: {hasServerErrors: true}});
    await expect(app.getByText(t('map.loadFailed'))).toBeVisible();
});

defineState('map-location-denied', async ({app, page, t}) => {
    await app.launch({device: {locationPermission: 'denied'}});
    await waitForCluster(page);
    await app.pressControl(t('map.location.button'));
    // A trial click waits for the end of the sheet's animation.
    await page.getByRole('button', {name: t('map.location.notNow')}).click({trial: true});
});

defineState('map-toast', async ({app, page, t}) => {
    await app.launch({device: {gps: 'failed'}});
    await waitForCluster(page);
    await app.pressControl(t('map.location.button'));
    await expect(app.getByText(t('map.location.failed'))).toBeVisible();
});

defineState(
    'map-unavailable',
    async ({app, t}) => {
        await app.launch({device: {hasMap: false}});
        await expect(app.getByText(t('map.unavailable.title'))).toBeVisible();
    },
    {isMain: true}
);
