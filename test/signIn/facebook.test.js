import {screen} from '@testing-library/react-native';
import {createTestApp, pressControl} from '../support/createTestApp';
import {refuseRequests} from '../support/serverControls';

const continueWithFacebook = async app => {
    await app.launch('SignIn');
    await pressControl('Continue with Facebook');
};

it('signs in with Facebook', async () => {
    await continueWithFacebook(createTestApp());

    expect(screen.getByText('Signed in as Facebook user')).toBeOnTheScreen();
});

it('passes the token and nonce of Limited Login to the server', async () => {
    const app = createTestApp();
    const credentials = {idToken: 'token', nonce: 'nonce'};
    app.services.facebook.requestCredentials = async () => credentials;

    await continueWithFacebook(app);

    expect(app.server.listRequests('log_in_with_facebook')[0].body).toMatchObject(credentials);
});

it.each([
    ['cancel', /Facebook sign-in was cancelled/],
    ['error', /Facebook sign-in is not available/]
])('explains the Facebook result "%s"', async (facebookResult, expectedMessage) => {
    await continueWithFacebook(createTestApp({device: {facebookResult}}));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('explains a token that the server refuses', async () => {
    const app = createTestApp();
    refuseRequests(app.server, 'log_in_with_facebook', {status: 401, code: 'facebook_rejected'});

    await continueWithFacebook(app);

    expect(screen.getByRole('alert')).toHaveTextContent(/Facebook could not confirm who you are/);
});

it('hides the button when Facebook is not configured', async () => {
    const app = createTestApp();
    app.services.facebook = null;

    await app.launch('SignIn');

    expect(screen.queryByRole('button', {name: 'Continue with Facebook'})).toBeNull();
});
