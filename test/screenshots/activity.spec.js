import {randomUUID} from 'node:crypto';
import {API_URL} from '../e2e/support/addresses';
import {abortRequests, holdRequests} from '../e2e/support/requestControls';
import {seedQueue} from '../e2e/support/seedQueue';
import {FAILED_FIELDS} from '../support/buildQueuedAction';
import {defineState, expect, waitForText} from './defineState';

const ACTIVITY_URL = `${API_URL}/me/activity*`;
const HOUR_MS = 3_600_000;

const openActivity = async ({page, app, api, t}, {login, device, actions} = {}) => {
    await app.launch({device, session: login && (await api.signInAs(login))});
    if (actions) {
        await seedQueue(page, actions);
    }
    await app.pressControl(t('tabs.Activity'), 'tab');
};

defineState('activity-skeleton', async fixtures => {
    await holdRequests(fixtures.page, ACTIVITY_URL);
    await openActivity(fixtures, {login: 'demo'});
    await expect(fixtures.page.getByRole('progressbar')).toBeVisible();
});

defineState(
    'activity-empty',
    async fixtures => {
        await openActivity(fixtures);
        await waitForText(fixtures, 'activity.empty.title');
    },
    {isMain: true}
);

defineState(
    'activity-history',
    async fixtures => {
        await openActivity(fixtures, {login: 'demo'});
        await waitForText(fixtures, 'activity.syncState.sent');
    },
    {isMain: true}
);

defineState(
    'activity-sending-and-failed',
    async fixtures => {
        await holdRequests(fixtures.page, `${API_URL}/photos`);
        const actions = [
            {picture: 'tyres'},
            {picture: 'rubble', placeName: 'Old Quarry', ...FAILED_FIELDS}
        ];
        await openActivity(fixtures, {login: 'demo', actions});
        await waitForText(fixtures, 'activity.syncState.sending');
        await waitForText(fixtures, 'activity.syncState.sent');
    },
    {isMain: true}
);

defineState(
    'activity-waiting',
    async fixtures => {
        const actions = [
            {picture: 'sofa', placeName: 'Station Yard', ownerId: randomUUID()},
            {picture: 'rubble', placeName: 'Old Quarry', lastError: 'limit_reached'},
            {picture: 'tyres', placeName: null}
        ];
        await openActivity(fixtures, {device: {isAirplaneMode: true}, actions});
        await waitForText(fixtures, 'activity.syncState.limited');
    },
    {isMain: true}
);

defineState('activity-signed-out', async fixtures => {
    const {page, emptySite} = fixtures;
    const location = {...emptySite, placeName: 'Mill Road'};
    await openActivity(fixtures, {
        actions: ['tyres', 'bags'].map(picture => ({picture, location}))
    });
    await waitForText(fixtures, 'activity.syncState.merged');
    await expect(page.getByRole('status')).toBeHidden();
});

defineState('activity-discard', async fixtures => {
    const {page, app, t} = fixtures;
    await openActivity(fixtures, {actions: [{picture: 'rubble', ...FAILED_FIELDS}]});
    await app.pressControl(t('common.discard'));
    await page.getByRole('button', {name: t('activity.discard.cancel')}).hover();
});

defineState('activity-cached', async fixtures => {
    const {page, app} = fixtures;
    await openActivity(fixtures, {login: 'demo'});
    await waitForText(fixtures, 'activity.syncState.sent');
    await app.setDevice({isForeground: false, hasServerErrors: true});
    await page.clock.setSystemTime(Date.now() + HOUR_MS);
    await app.setDevice({isForeground: true});
    await expect(page.getByTestId('activity-list').getByRole('alert')).toBeVisible();
});

defineState('activity-error', async fixtures => {
    await abortRequests(fixtures.page, ACTIVITY_URL);
    await openActivity(fixtures, {login: 'demo'});
    await waitForText(fixtures, 'activity.loadFailed');
});
