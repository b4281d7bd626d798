import {fillField, openSignIn, submitCredentials} from '../e2e/support/accountFlow';
import {holdRequests} from '../e2e/support/requestControls';
import {defineState, expect} from './defineState';

const CREDENTIALS = {email: 'name@example.org', password: 'not my password'};

defineState(
    'signIn-sign-in',
    async ({app, t}) => {
        await openSignIn({app, t});
        await expect(app.getByText(t('signIn.steps.signIn.title'))).toBeVisible();
    },
    {isMain: true}
);

defineState(
    'signIn-create-account',
    async ({app, t}) => {
        await openSignIn({app, t});
        await app.pressControl(t('signIn.steps.signUp.submit'), 'radio');
        await expect(app.getByText(t('signIn.steps.signUp.title'))).toBeVisible();
    },
    {isMain: true}
);

defineState('signIn-request-reset', async ({app, t}) => {
    await openSignIn({app, t});
    await app.pressControl('Forgot password?');
    await expect(app.getByText('Reset your password')).toBeVisible();
});

defineState('signIn-enter-code', async ({app, t}) => {
    await openSignIn({app, t});
    await app.pressControl('Forgot password?');
    await fillField(app, 'E-mail', CREDENTIALS.email);
    await app.pressControl('Send code');
    await expect(app.getByText('Check your e-mail')).toBeVisible();
});

defineState('signIn-field-errors', async ({app, t}) => {
    await openSignIn({app, t});
    await app.pressControl('Create account', 'radio');
    await submitCredentials(app, {email: 'name@example', password: 'short'});
    await expect(app.getByText(t('signIn.errors.emailInvalid'))).toBeVisible();
});

defineState('signIn-wrong-password', async ({app, t}) => {
    await openSignIn({app, t});
    await submitCredentials(app, CREDENTIALS);
    await expect(app.getByText(t('errors.invalid_credentials'))).toBeVisible();
});

defineState('signIn-address-taken', async ({app, t}) => {
    await openSignIn({app, t});
    await app.pressControl('Create account', 'radio');
    await fillField(app, 'Name', 'Jana');
    await submitCredentials(app, {...CREDENTIALS, email: 'demo@example.org'});
    await expect(app.getByText(t('errors.email_taken'))).toBeVisible();
});

defineState('signIn-facebook-cancelled', async ({app, t}) => {
    await openSignIn({app, t}, {device: {facebookResult: 'cancel'}});
    await app.pressControl('Continue with Facebook');
    await expect(app.getByText(t('signIn.facebookCancelled'))).toBeVisible();
});

defineState('signIn-facebook-failed', async ({app, t}) => {
    await openSignIn({app, t}, {device: {facebookResult: 'error'}});
    await app.pressControl('Continue with Facebook');
    await expect(app.getByText(t('errors.facebook_unavailable'))).toBeVisible();
});

defineState('signIn-working', async ({page, app, t}) => {
    await holdRequests(page, '**/auth/login');
    await openSignIn({app, t});
    await submitCredentials(app, CREDENTIALS);
    await expect(page.getByRole('button', {name: 'Sign in', exact: true})).toBeDisabled();
});

defineState('signIn-unreachable', async ({app, t}) => {
    await openSignIn({app, t}, {device: {isAirplaneMode: true}});
    await submitCredentials(app, CREDENTIALS);
    await expect(app.getByText(t('errors.network'))).toBeVisible();
});

defineState('signIn-session-expired', async ({app, api, t}) => {
    const {user} = await api.signInAs('demo');
    await app.launch({session: {user, token: 'expired'}});
    await expect(app.getByText(t('errors.unauthorized'))).toBeVisible();
});
