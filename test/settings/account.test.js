import {screen} from '@testing-library/react-native';
import {readStoredUser} from '../support/accountFlow';
import {createTestApp, enterText, getRouteName, pressControl} from '../support/createTestApp';
import {storeOwnReport} from '../support/storeQueuedAction';

const openSettings = async ({hasUnsentReport, ...options} = {}) => {
    const app = createTestApp({isSignedIn: true, ...options});
    if (hasUnsentReport) {
        await storeOwnReport(app);
    }
    await app.launch('Settings');
    return app;
};

const openSettingsWithUnsentReport = () =>
    openSettings({hasUnsentReport: true, device: {hasServerErrors: true}});

it('leads a signed-out user to Sign-in', async () => {
    await openSettings({isSignedIn: false});

    await pressControl('Sign in');

    expect(getRouteName()).toBe('SignIn');
});

it('shows the address of the signed-in account', async () => {
    await openSettings();

    expect(screen.getByText('jana@example.org')).toBeOnTheScreen();
});

describe('editing the name', () => {
    const saveName = async name => {
        await pressControl('Edit name');
        await enterText('Name', name);
        await pressControl('Save');
    };

    it('shows the saved name', async () => {
        await openSettings();

        await saveName(' Jana Nová ');

        expect(screen.getByText('Jana Nová')).toBeOnTheScreen();
    });

    it('refuses a name of one character', async () => {
        await openSettings();

        await saveName('J');

        expect(screen.getByRole('alert')).toHaveTextContent('A name has 2 to 40 characters.');
    });

    it('saves the typed name through Retry after a failure', async () => {
        const app = await openSettings({device: {isAirplaneMode: true}});
        await saveName('Jana Nová');
        await app.setDevice({isAirplaneMode: false});

        await pressControl('Retry');

        expect(await readStoredUser(app)).toMatchObject({displayName: 'Jana Nová'});
    });
});

describe('signing out', () => {
    it('needs no confirmation when everything is sent', async () => {
        const app = await openSettings();

        await pressControl('Sign out');

        expect(await readStoredUser(app)).toBeNull();
    });

    it('warns about unsent actions', async () => {
        await openSettingsWithUnsentReport();

        await pressControl('Sign out');

        expect(screen.getByText(/^1 entry has not been sent yet/)).toBeOnTheScreen();
    });

    it('keeps the session when the warning is declined', async () => {
        const app = await openSettingsWithUnsentReport();
        await pressControl('Sign out');

        await pressControl('Stay signed in');

        expect(await readStoredUser(app)).toEqual(app.user);
    });

    it('ends the session when the warning is confirmed', async () => {
        const app = await openSettingsWithUnsentReport();
        await pressControl('Sign out');

        await pressControl('Sign out anyway');

        expect(await readStoredUser(app)).toBeNull();
    });
});

describe('deleting the account', () => {
    const deleteAccount = async () => {
        await pressControl('Delete account');
        await pressControl('Delete my account');
    };

    it('first says that photos and notes stay', async () => {
        await openSettings();

        await pressControl('Delete account');

        expect(screen.getByText(/photos and notes stay on the map/)).toBeOnTheScreen();
    });

    it('removes the account from the server and from the phone', async () => {
        const app = await openSettings();

        await deleteAccount();

        expect(app.server.listRequests('delete_account')).toHaveLength(1);
        expect(await readStoredUser(app)).toBeNull();
    });

    it('sends its unsent report anonymously', async () => {
        const app = await openSettingsWithUnsentReport();
        await app.setDevice({hasServerErrors: false});

        await deleteAccount();

        expect(app.server.listRequests('submit_action')).toMatchObject([
            {token: null, body: {anonymous: true}}
        ]);
    });

    it('reports a failure and keeps the session', async () => {
        const app = await openSettings({device: {isAirplaneMode: true}});

        await deleteAccount();

        expect(screen.getByRole('alert')).toHaveTextContent(/We cannot reach Greenpin/);
        expect(await readStoredUser(app)).toEqual(app.user);
    });
});
