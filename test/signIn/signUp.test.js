import {screen} from '@testing-library/react-native';
import {enterCredentials, readStoredUser} from '../support/accountFlow';
import {createTestApp, enterText, pressControl} from '../support/createTestApp';

const submitNewAccount = async (app, {name = 'Jana', ...credentials} = {}) => {
    await app.launch('SignIn');
    await pressControl('Create account', 'radio');
    await enterText('Name', name);
    await enterCredentials(credentials);
    await pressControl('Create account');
};

it('creates the account from a normalised name and address', async () => {
    const app = createTestApp();

    await submitNewAccount(app, {name: ' Jana  Nová ', email: 'Name@Example.org '});

    expect(await readStoredUser(app)).toMatchObject({
        displayName: 'Jana Nová',
        email: 'name@example.org'
    });
});

it.each([
    ['60 Cyrillic letters', 'ж'.repeat(60)],
    ['128 emoji', '🌳'.repeat(128)],
    ['outer spaces', ' correct horse ']
])('sends a password with %s unchanged', async (_, password) => {
    const app = createTestApp();

    await submitNewAccount(app, {password});

    expect(app.server.listRequests('sign_up')[0].body.password).toBe(password);
});

it.each([
    [{name: '  '}, 'Enter a name.'],
    [{name: '🌳'}, 'A name has 2 to 40 characters.'],
    [{name: 'a'.repeat(41)}, 'A name has 2 to 40 characters.'],
    [{password: '🌳'.repeat(7)}, 'A password has 8 to 128 characters.']
])('answers %j with "%s"', async (values, expectedMessage) => {
    await submitNewAccount(createTestApp(), values);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('says that an address is taken', async () => {
    const app = createTestApp();
    app.server.addUser();

    await submitNewAccount(app);

    expect(screen.getByRole('alert')).toHaveTextContent(/already an account with this e-mail/);
});

it('keeps the typed credentials when switching to sign in', async () => {
    const app = createTestApp();
    const user = app.server.addUser();
    await submitNewAccount(app);

    await pressControl('Sign in', 'radio');
    await pressControl('Sign in');

    expect(await readStoredUser(app)).toEqual(user);
});
