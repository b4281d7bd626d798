import {screen} from '@testing-library/react-native';
import {emulateBackButton} from '../support/backButton';
import {createTestApp, enterText, pressControl} from '../support/createTestApp';

const requestCode = async () => {
    const app = createTestApp();
    app.server.addUser();
    await app.launch('SignIn');
    await enterText('E-mail', 'Jana@Example.org ');
    await enterText('Password', 'forgotten password');
    await pressControl('Forgot password?');
    await pressControl('Send code');
    return app;
};

const submitCode = async code => {
    await enterText('6-digit code', code);
    await enterText('New password', 'a new password');
    await pressControl('Save and sign in');
};

it('requests a code for the normalised address', async () => {
    const app = await requestCode();

    expect(app.server.listRequests('request_reset')[0].body).toEqual({email: 'jana@example.org'});
});

it('does not offer the forgotten password as the new one', async () => {
    await requestCode();

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('');
});

it.each(['123456', ' 123 456\n', '123-456', '１２３４５６'])(
    'signs in with the code %j',
    async code => {
        await requestCode();

        await submitCode(code);

        expect(screen.getByText('Signed in as Jana')).toBeOnTheScreen();
    }
);

it.each([
    ['12345', 'Enter the 6 digits from the e-mail.'],
    ['654321', 'This code is wrong or has expired.']
])('answers the code %s with "%s"', async (code, expectedMessage) => {
    await requestCode();

    await submitCode(code);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('requests another code', async () => {
    const app = await requestCode();

    await pressControl('Send a new code');

    expect(app.server.listRequests('request_reset')).toHaveLength(2);
});

it('goes back to the address, so that a typing error can be corrected', async () => {
    await requestCode();

    await pressControl('Back');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(/Jana@Example.org/);
});

it("goes back one step on Android's back button", async () => {
    const pressBackButton = emulateBackButton();
    await requestCode();

    await pressBackButton();

    expect(screen.getByRole('heading', {name: 'Reset your password'})).toBeOnTheScreen();
});
