import {screen} from '@testing-library/react-native';
import {submitCredentials} from '../support/accountFlow';
import {createTestApp, enterText, getRouteName, pressControl} from '../support/createTestApp';
import {
    buildPositionToNorth,
    fillReport,
    launchReportForm,
    listSentActions,
    submitReport
} from './support';

const closeSignIn = async () => {
    expect(getRouteName()).toBe('SignIn');
    await pressControl('Close');
};

it('forces anonymity on while signed out', async () => {
    await launchReportForm();

    expect(screen.getByRole('switch', {name: /Report anonymously/, checked: true})).toBeDisabled();
});

it('names a signed-in reporter by default', async () => {
    const app = await launchReportForm({isSignedIn: true});

    await submitReport();

    expect(listSentActions(app)).toMatchObject([{anonymous: false}]);
});

it('sends an anonymous report as its owner, for the badge credit', async () => {
    const app = await launchReportForm({isSignedIn: true});
    await pressControl(/Report anonymously/, 'switch');

    await submitReport();

    expect(app.server.receipts).toMatchObject([{user: app.user, event: {authorName: null}}]);
});

describe('after the session expires', () => {
    const expireSessionInCleanForm = async () => {
        const app = createTestApp({isSignedIn: true});
        await app.launch('DumpUpdate', {kind: 'clean', dumpId: app.server.addDump().id});
        await enterText('Note', 'Two trailers');
        app.server.usersByToken.clear();
        // A return to the foreground refetches the stale dump with the revoked token.
        await app.setDevice({isForeground: false});
        jest.setSystemTime(Date.now() + 3_600_000);
        await app.setDevice({isForeground: true});
        await closeSignIn();
        return app;
    };

    it('sends the open report anonymously', async () => {
        const app = await launchReportForm({isSignedIn: true});
        await fillReport();
        app.server.usersByToken.clear();
        // The duplicate check of the new position carries the revoked token.
        await app.setDevice(buildPositionToNorth(10));
        await closeSignIn();

        await pressControl('Submit');

        expect(listSentActions(app)).toMatchObject([{anonymous: true, size: 'bag'}]);
    });

    it('keeps the note of an open cleaning', async () => {
        await expireSessionInCleanForm();

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two trailers');
    });

    it('sends the open cleaning after the user has signed in again', async () => {
        const app = await expireSessionInCleanForm();
        await pressControl('Sign in');
        await submitCredentials();

        await pressControl('Submit');

        expect(app.server.receipts).toMatchObject([
            {user: app.user, event: {note: 'Two trailers'}}
        ]);
    });

    it('asks for sign-in when a cleaning is submitted', async () => {
        await expireSessionInCleanForm();

        await pressControl('Submit');

        expect(getRouteName()).toBe('SignIn');
    });
});
