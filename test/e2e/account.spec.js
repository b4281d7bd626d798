import {randomUUID} from 'node:crypto';
import {fillField, openSettings, openSignIn, submitCredentials} from './support/accountFlow';
import {createPreview} from './support/createPreview';
import {PASSWORD} from './support/createTestApi';
import {expect, test} from './support/fixtures';
import {submitReport} from './support/reportFlow';

const signInWithFacebook = async ({app, t}, device) => {
    await openSignIn({app, t}, {device});
    await app.pressControl('Continue with Facebook');
    await expect(app.getByText('Signed in with Facebook')).toBeVisible();
};

const reportDumpAt = async ({app, t}, position) => {
    await app.setDevice(position);
    await app.pressControl('Report');
    await Promise.all([
        app.page.waitForResponse('**/actions', {timeout: 0}),
        submitReport({app, t})
    ]);
};

const createAccountAndSignOut = async ({app, t}, credentials) => {
    await openSignIn({app, t});
    await app.pressControl('Create account', 'radio');
    await fillField(app, 'Name', 'Jana');
    await submitCredentials(app, credentials);
    await app.pressControl('Sign out');
};

test('acceptance check 7: reports made with Facebook are listed on a second device', async ({
    app,
    browser,
    emptySite,
    t
}) => {
    const facebookId = randomUUID();
    await signInWithFacebook({app, t}, {facebookId, ...emptySite});
    await app.pressControl('Map', 'tab');
    await reportDumpAt({app, t}, emptySite);
    // The first report earns a badge, whose sheet covers the map.
    await app.pressControl('Done');
    await reportDumpAt({app, t}, {...emptySite, lat: emptySite.lat + 0.01});
    const secondContext = await browser.newContext();
    const secondApp = createPreview(await secondContext.newPage());

    await signInWithFacebook({app: secondApp, t}, {facebookId});
    await secondApp.pressControl('Activity', 'tab');

    await expect(secondApp.getByText('New report')).toHaveCount(2);
    await secondContext.close();
});

test('the first launch leads through onboarding to the map', async ({page, app}) => {
    await app.launch({
        settings: {hasCompletedOnboarding: false},
        device: {locationPermission: 'undetermined'}
    });

    for (const pageNumber of [1, 2, 3]) {
        await page.getByRole('img', {name: `Page ${pageNumber} of 3`}).waitFor();
        await app.pressControl('Next');
    }
    await app.pressControl('Continue');

    await expect(page.getByRole('tab', {name: 'Map', selected: true})).toBeVisible();
});

test('a new account signs in again, whatever the case of its address', async ({app, t}) => {
    const email = `${randomUUID()}@example.org`;
    await createAccountAndSignOut({app, t}, {email: `${email.toUpperCase()} `, password: PASSWORD});

    await app.pressControl('Sign in');
    await submitCredentials(app, {email, password: PASSWORD});

    await expect(app.getByText(email)).toBeVisible();
});

test('the last letter of a password of 60 Cyrillic letters matters', async ({app, t}) => {
    const email = `${randomUUID()}@example.org`;
    await createAccountAndSignOut({app, t}, {email, password: 'ж'.repeat(60)});

    await app.pressControl('Sign in');
    await submitCredentials(app, {email, password: `${'ж'.repeat(59)}я`});

    await expect(app.getByText('Wrong e-mail or password.')).toBeVisible();
});

test('deleting the account leaves its dump on the map without a name', async ({
    app,
    api,
    emptySite,
    t
}) => {
    const session = await api.createAccount();
    const {dumpId} = await api.reportDump(emptySite, session);
    await openSettings({app, t}, {session});

    await app.pressControl('Delete account');
    await app.pressControl('Delete my account');

    await expect(app.getByText('You are reporting anonymously')).toBeVisible();
    expect((await api.getDump(dumpId)).events).toMatchObject([{authorName: null}]);
});
