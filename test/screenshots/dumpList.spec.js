import {waitForMapIdle} from '../e2e/support/mapFeatures';
import {abortRequests, holdRequests} from '../e2e/support/requestControls';
import {defineState, expect} from './defineState';

const ANY_PAGE_URL = /\/dumps\?/;
const NEXT_PAGE_URL = /\/dumps\?.*cursor=/;

const openList = async ({app, page, t}, device) => {
    await app.launch({device});
    if (device?.hasMap !== false) {
        await waitForMapIdle(page);
    }
    await app.pressControl(t('tabs.DumpList'), 'tab');
};

const waitForRows = page =>
    expect(page.getByTestId('dump-list').getByTestId('thumbnail').first()).toBeVisible();

// The list's height changes as FlashList measures more rows.
const scrollToEnd = async (page, footer) => {
    await waitForRows(page);
    await expect(async () => {
        await page.getByTestId('dump-list').evaluate(list => {
            list.scrollTop = list.scrollHeight;
        });
        await expect(footer).toBeInViewport({ratio: 0.9, timeout: 1_000});
    }).toPass();
};

const selectFilters = async ({app, t}, keys) => {
    await app.pressControl(t('dumpList.filters.title'));
    for (const key of keys) {
        await app.pressControl(t(key), 'checkbox');
    }
};

const closeSheet = async page => {
    await page.getByRole('dialog').getByRole('button').last().click();
    await expect(page.getByRole('dialog')).toBeHidden();
};

const openCountryPicker = async ({app, page, t}) => {
    await openList({app, page, t});
    await app.pressControl(t('dumpList.filters.title'));
    await app.pressControl(t('dumpList.area.country'), 'radio');
    await expect(app.getByText(t('dumpList.countryPicker.title'))).toBeVisible();
};

defineState('list-skeleton', async ({app, page, t}) => {
    await holdRequests(page, ANY_PAGE_URL);
    await openList({app, page, t});
    await expect(page.getByRole('progressbar')).toBeVisible();
});

defineState(
    'list-by-distance',
    async ({app, page, t}) => {
        await openList({app, page, t});
        await waitForRows(page);
    },
    {isMain: true}
);

defineState('list-by-date', async ({app, page, t}) => {
    await openList({app, page, t});
    await app.pressControl('Nearest first');
    await waitForRows(page);
});

defineState(
    'list-filter-sheet',
    async ({app, page, t}) => {
        await openList({app, page, t});
        await selectFilters({app, t}, [
            'dump.type.hazardous',
            'dump.type.household',
            'dump.size.car'
        ]);
        await waitForRows(page);
    },
    {isMain: true}
);

defineState(
    'list-filtered',
    async ({app, page, t}) => {
        await openList({app, page, t});
        await selectFilters({app, t}, ['dump.type.hazardous', 'dump.type.metal']);
        await closeSheet(page);
        await waitForRows(page);
    },
    {isMain: true}
);

defineState('list-no-location', async ({app, page, t}) => {
    await openList({app, page, t}, {locationPermission: 'denied'});
    await expect(app.getByText(t('dumpList.noLocation'))).toBeVisible();
});

defineState('list-no-map', async ({app, page, t}) => {
    await openList({app, page, t}, {hasMap: false, locationPermission: 'denied'});
    await waitForRows(page);
});

defineState('list-loading-more', async ({app, page, t}) => {
    await holdRequests(page, NEXT_PAGE_URL);
    await openList({app, page, t}, {hasMap: false});
    await scrollToEnd(page, page.getByRole('progressbar'));
});

defineState('list-loading-more-failed', async ({app, page, t}) => {
    await abortRequests(page, NEXT_PAGE_URL);
    await openList({app, page, t}, {hasMap: false});
    await scrollToEnd(page, page.getByRole('button', {name: 'Retry'}));
});

defineState('list-empty', async ({app, page, t, emptySite}) => {
    await openList({app, page, t}, emptySite);
    await expect(app.getByText(t('dumpList.empty.title'))).toBeVisible();
});

defineState('list-no-match', async ({app, page, t, emptySite}) => {
    await openList({app, page, t}, emptySite);
    await selectFilters({app, t}, ['dump.type.glass']);
    await closeSheet(page);
    await expect(app.getByText(t('dumpList.noMatch.title'))).toBeVisible();
});

defineState('list-error', async ({app, page, t}) => {
    await openList({app, page, t}, {isAirplaneMode: true});
    await expect(app.getByText(t('dumpList.loadFailed'))).toBeVisible();
});

defineState('list-countries', openCountryPicker, {isMain: true});

defineState('list-countries-search', async ({app, page, t}) => {
    await openCountryPicker({app, page, t});
    await page.getByRole('textbox').fill('slov');
    await expect(page.getByRole('radio', {name: 'Slovakia'})).toBeVisible();
});

defineState('list-countries-no-match', async ({app, page, t}) => {
    await openCountryPicker({app, page, t});
    await page.getByRole('textbox').fill('Atlantis');
    await expect(app.getByText(t('dumpList.countryPicker.noMatchTitle'))).toBeVisible();
});
