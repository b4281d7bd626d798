import {waitForMapIdle} from '../e2e/support/mapFeatures';
import {abortRequests, holdRequests} from '../e2e/support/requestControls';
import {defineState, expect} from './defineState';

const FILE_URL = /\/export\.csv/;
const SUMMARY_URL = /\/dumps\/summary/;
const SUBMIT_LABEL = /^Export \d+ dumps?$/;

const openExport = async ({app, page, t}, device) => {
    await app.launch({device});
    await waitForMapIdle(page);
    await app.pressControl(t('map.export'));
    await expect(app.getByText(t('export.dates.label'))).toBeVisible();
};

const waitForSummary = page => expect(page.getByRole('heading', {name: /\d/})).toBeVisible();

defineState(
    'export-map-area',
    async ({app, page, t}) => {
        await openExport({app, page, t});
        await waitForSummary(page);
    },
    {isMain: true}
);

defineState('export-country', async ({app, page, t}) => {
    await openExport({app, page, t});
    await app.pressControl('Country', 'radio');
    await page.getByRole('textbox').fill('sk');
    await app.pressControl('Slovakia', 'radio');
    await waitForSummary(page);
});

defineState(
    'export-date-range',
    async ({app, page, t}) => {
        await openExport({app, page, t});
        await app.pressControl(t('export.dates.range'), 'radio');
        await waitForSummary(page);
        await page.getByTestId('date-bounds').scrollIntoViewIfNeeded();
    },
    {isMain: true}
);

defineState(
    'export-summary',
    async ({app, page, t}) => {
        await openExport({app, page, t});
        await page.getByRole('button', {name: t('export.waste.label')}).click();
        await app.pressControl(t('dump.type.hazardous'), 'checkbox');
        await app.pressControl(t('dump.type.electronics'), 'checkbox');
        await app.pressControl(t('common.done'));
        await expect(page.getByRole('dialog')).toBeHidden();
        await page.getByText(t('export.summary.commonTypes', {types: ''})).scrollIntoViewIfNeeded();
    },
    {isMain: true}
);

defineState(
    'export-format',
    async ({app, page, t}) => {
        await openExport({app, page, t});
        await page.getByRole('button', {name: t('export.format.label')}).click();
        await page.getByRole('radio', {name: t('export.format.geojson.name')}).click({trial: true});
    },
    {isMain: true}
);

defineState('export-no-rows', async ({app, page, t, emptySite}) => {
    await openExport({app, page, t}, emptySite);
    await expect(app.getByText(t('export.noRows'))).toBeVisible();
});

defineState(
    'export-too-large',
    async ({app, page, t}) => {
        await page.route(SUMMARY_URL, async route => {
            const response = await route.fetch();
            const json = {...(await response.json()), totalCount: 10_001, exceedsLimit: true};
            await route.fulfill({response, json});
        });
        await openExport({app, page, t});
        await expect(app.getByText(t('errors.export_too_large'))).toBeVisible();
    },
    {isMain: true}
);

defineState('export-working', async ({app, page, t}) => {
    await holdRequests(page, FILE_URL);
    await openExport({app, page, t});
    await app.pressControl(SUBMIT_LABEL);
    await expect(app.getByText(t('export.working'))).toBeVisible();
});

defineState('export-offline', async ({app, page, t}) => {
    await openExport({app, page, t}, {isAirplaneMode: true});
    await expect(app.getByText(t('export.offline'))).toBeVisible();
});

defineState('export-error', async ({app, page, t}) => {
    await abortRequests(page, FILE_URL);
    await openExport({app, page, t});
    await app.pressControl(SUBMIT_LABEL);
    await expect(app.getByText(t('errors.network'))).toBeVisible();
});
