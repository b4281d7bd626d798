import {submitReport} from '../e2e/support/reportFlow';
import {holdRequests} from '../e2e/support/requestControls';
import {defineState, expect} from './defineState';

const openBadges = async ({app, t}, launchOptions) => {
    await app.launch(launchOptions);
    await app.pressControl(t('tabs.Badges'), 'tab');
};

const openBadgeSheet = async (page, name) => {
    await page.getByRole('button', {name}).click();
    await expect(page.getByRole('dialog').getByRole('heading', {name})).toBeInViewport();
};

defineState(
    'badges-earned-and-locked',
    async ({app, api, t}) => {
        await openBadges({app, t}, {session: await api.signInAs('demo')});
        await expect(app.getByText(t('badges.nextBadge'))).toBeVisible();
    },
    {isMain: true}
);

defineState(
    'badges-sheet-earned',
    async ({page, app, api, t}) => {
        await openBadges({app, t}, {session: await api.signInAs('demo')});
        await openBadgeSheet(page, t('badges.catalogue.first_report.name'));
    },
    {isMain: true}
);

defineState('badges-sheet-locked', async ({page, app, api, t}) => {
    await openBadges({app, t}, {session: await api.signInAs('demo')});
    await openBadgeSheet(page, 'Watchdog');
});

defineState('badges-new', async ({app, api, emptySite, t}) => {
    await app.launch({session: await api.createAccount(), device: emptySite});
    await app.pressControl(t('map.report'));
    await submitReport({app, t});
    await expect(app.getByText(t('badges.newBadge'))).toBeInViewport();
    await expect(app.getByText(t('queue.sent'))).toBeHidden();
});

defineState('badges-all-earned', async ({app, api, t}) => {
    await openBadges({app, t}, {session: await api.signInAs('veteran')});
    await expect(app.getByText('You earned every badge')).toBeVisible();
});

defineState('badges-signed-out', async ({app, t}) => {
    await openBadges({app, t});
    await expect(app.getByText('Start your collection')).toBeVisible();
});

defineState('badges-skeleton', async ({page, app, t}) => {
    await holdRequests(page, '**/badges');
    await openBadges({app, t});
    await expect(page.getByTestId('badge-row').first()).toBeVisible();
});

defineState('badges-cached', async ({page, app, api, t}) => {
    await page.clock.install();
    await openBadges({app, t}, {session: await api.signInAs('demo')});
    await expect(app.getByText('Next badge')).toBeVisible();
    await app.setDevice({isForeground: false, hasServerErrors: true});
    await page.clock.fastForward('05:00');
    await app.setDevice({isForeground: true});
    await expect(page.getByRole('alert')).toHaveText(t('common.cachedData'));
});

defineState('badges-error', async ({app, t}) => {
    await openBadges({app, t}, {device: {isAirplaneMode: true}});
    await expect(app.getByText('Could not load your badges')).toBeVisible();
});
