import {fillField, openSettings} from '../e2e/support/accountFlow';
import {seedQueue} from '../e2e/support/seedQueue';
import {defineState, expect} from './defineState';

const openSheet = async (page, name) => {
    await page.getByRole('button', {name}).click();
    await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
};

const sendSupportMessage = async app => {
    await app.pressControl('Contact support');
    await fillField(app, 'Message', 'Could the map show where the nearest recycling yard is?');
    await app.pressControl('Send message');
};

defineState(
    'settings-signed-in',
    async ({app, api, t}) => {
        const session = await api.signInAs('veteran');
        await openSettings({app, t}, {session});
        await expect(app.getByText(session.user.displayName)).toBeVisible();
    },
    {isMain: true}
);

defineState(
    'settings-signed-out',
    async ({app, t}) => {
        await openSettings({app, t});
        await expect(app.getByText(t('settings.signedOut.title'))).toBeVisible();
    },
    {isMain: true}
);

defineState('settings-edit-name', async ({page, app, api, t}) => {
    await openSettings({app, t}, {session: await api.signInAs('demo')});
    await openSheet(page, 'Edit name');
});

defineState(
    'settings-language',
    async ({page, app, t}) => {
        await openSettings({app, t});
        await openSheet(page, t('settings.language'));
    },
    {isMain: true}
);

defineState('settings-units', async ({page, app, t}) => {
    await openSettings({app, t});
    await openSheet(page, 'Units');
});

defineState(
    'settings-delete-account',
    async ({page, app, api, t}) => {
        await openSettings({app, t}, {session: await api.signInAs('demo')});
        await openSheet(page, t('settings.deletion.action'));
    },
    {isMain: true}
);

defineState(
    'settings-support',
    async ({app, t}) => {
        await openSettings({app, t});
        await app.pressControl(t('settings.support.title'));
        await expect(app.getByText(t('settings.support.introduction'))).toBeVisible();
    },
    {isMain: true}
);

defineState('settings-sign-out-unsent', async ({page, app, api}) => {
    const session = await api.createAccount();
    await app.launch({session, device: {isAirplaneMode: true}});
    await seedQueue(page, [{picture: 'bags', ownerId: session.user.id}]);
    await app.pressControl('Settings', 'tab');
    await openSheet(page, 'Sign out');
});

defineState('settings-support-sent', async ({app, t}) => {
    await openSettings({app, t});
    await sendSupportMessage(app);
    await expect(app.getByText('Message sent')).toBeVisible();
});

defineState('settings-support-failed', async ({app, t}) => {
    await openSettings({app, t}, {device: {isAirplaneMode: true}});
    await sendSupportMessage(app);
    await expect(app.getByText(t('errors.network'))).toBeVisible();
});

defineState(
    'settings-privacy',
    async ({app, t}) => {
        await openSettings({app, t});
        await app.pressControl(t('privacy.title'));
        await expect(app.getByText(t('privacy.introduction'))).toBeVisible();
    },
    {isMain: true}
);
