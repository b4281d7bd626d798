import {fireEventAsync, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {enterCredentials, readStoredUser, submitCredentials} from '../support/accountFlow';
import {
    advanceTime,
    createTestApp,
    doubleTapControl,
    enterText,
    getRouteName,
    pressControl
} from '../support/createTestApp';
import {delayResponses, holdRequests} from '../support/serverControls';

const openSignIn = async params => {
    const app = createTestApp();
    app.server.addUser();
    await app.launch('SignIn', params);
    return app;
};

const getFocusedLabel = () => TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'];

it('stores the session in the keychain', async () => {
    const app = await openSignIn();

    await submitCredentials();

    expect(await readStoredUser(app)).toMatchObject({email: 'jana@example.org'});
});

it('returns to the previous screen after signing in', async () => {
    await openSignIn();

    await submitCredentials();

    expect(getRouteName()).toBe('Map');
});

it('continues to the screen that asked for the account', async () => {
    await openSignIn({next: {name: 'Support'}});

    await submitCredentials();

    expect(getRouteName()).toBe('Support');
});

it('explains why marking a dump cleaned needs an account', async () => {
    await openSignIn({reason: 'clean'});

    expect(screen.getByText(/Sign in to mark this dump cleaned/)).toBeOnTheScreen();
});

it.each(['Jana@Example.org ', ' jana@example. org'])('accepts the address "%s"', async email => {
    const app = await openSignIn();

    await submitCredentials({email});

    expect(app.server.listRequests('log_in')[0].body.email).toBe('jana@example.org');
});

it('shows no field error before the first submit', async () => {
    await openSignIn();

    await enterText('E-mail', 'jana');

    expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
    [{email: ' '}, 'Enter your e-mail.'],
    [{email: 'jana@example'}, 'Enter a full e-mail, like name@example.org.'],
    [{email: 'jana@example,org'}, 'Enter a full e-mail, like name@example.org.'],
    [{password: ''}, 'Enter a password.'],
    [{password: 'not my password'}, 'Wrong e-mail or password.']
])('answers %j with "%s"', async (credentials, expectedMessage) => {
    await openSignIn();

    await submitCredentials(credentials);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('clears the wrong password error when the password is edited', async () => {
    await openSignIn();
    await submitCredentials({password: 'not my password'});

    await enterText('Password', 'another password');

    expect(screen.queryByRole('alert')).toBeNull();
});

it('reveals the password on request', async () => {
    await openSignIn();

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('moves the focus from the address to the password with the return key', async () => {
    await openSignIn();

    await fireEventAsync(screen.getByLabelText('E-mail'), 'submitEditing');

    expect(getFocusedLabel()).toBe('Password');
});

it('focuses the first invalid field on submit', async () => {
    await openSignIn();

    await pressControl('Sign in');

    expect(getFocusedLabel()).toBe('E-mail');
});

it('marks the button busy while the server has not answered', async () => {
    const app = await openSignIn();
    holdRequests(app.server, 'log_in');

    await submitCredentials();

    expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
});

it('sends one request after a double tap', async () => {
    const app = await openSignIn();
    await enterCredentials();

    await doubleTapControl('Sign in');

    expect(app.server.listRequests('log_in')).toHaveLength(1);
});

it('signs in through Retry once the server is reachable', async () => {
    const app = await openSignIn();
    await app.setDevice({isAirplaneMode: true});
    await submitCredentials();
    await app.setDevice({isAirplaneMode: false});

    await pressControl('Retry');

    expect(screen.getByText('Signed in as Jana')).toBeOnTheScreen();
});

it('asks before closing with typed text', async () => {
    await openSignIn();
    await enterCredentials();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('when the answer arrives while the user reads the privacy rules', () => {
    const RESPONSE_DELAY_MS = 5_000;

    const signInBehindPrivacy = async () => {
        const app = await openSignIn();
        delayResponses(app.server, 'log_in', RESPONSE_DELAY_MS);
        await submitCredentials();
        await pressControl('Privacy and rules');
        await advanceTime(RESPONSE_DELAY_MS);
    };

    it('keeps the rules open', async () => {
        await signInBehindPrivacy();

        expect(getRouteName()).toBe('Privacy');
    });

    it('leaves Sign-in once the rules are closed', async () => {
        await signInBehindPrivacy();

        await pressControl('Close');

        expect(getRouteName()).toBe('Map');
    });
});
