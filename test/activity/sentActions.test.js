import {screen} from '@testing-library/react-native';
import {advanceTime, createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {STALE_TIME_MS} from '../support/durations';
import {storeQueuedAction} from '../support/storeQueuedAction';

const sendReport = async app => {
    await storeQueuedAction(app, {ownerId: app.user?.id ?? null});
    await app.launch('Activity');
    await advanceTime(STALE_TIME_MS);
};

it('keeps a signed-out report after a restart', async () => {
    const app = createTestApp();
    await sendReport(app);

    await app.restart('Activity');

    expect(screen.getByRole('button', {name: 'New report'})).toHaveTextContent(/Sent.*Mill Road/);
});

it('shows the current status of the dump of a signed-out report', async () => {
    const app = createTestApp();
    await sendReport(app);
    app.server.addEvent(app.server.dumps[0], {kind: 'cleaned'});

    await app.restart('Activity');

    expect(screen.getByText('Now clean')).toBeOnTheScreen();
});

it('says when the dump of a signed-out report is gone', async () => {
    const app = createTestApp();
    await sendReport(app);
    app.server.dumps.pop();

    await app.restart('Activity');

    expect(screen.getByText('No longer on the map')).toBeOnTheScreen();
});

it('offers to sign in above signed-out reports', async () => {
    await sendReport(createTestApp());

    await pressControl(/Sign in to earn badges/);

    expect(getRouteName()).toBe('SignIn');
});

it('lists a report once when both the queue and the account have it', async () => {
    await sendReport(createTestApp({isSignedIn: true}));

    expect(screen.getAllByText('New report')).toHaveLength(1);
});

it.each([true, false])('explains a merged report when isSignedIn is %s', async isSignedIn => {
    const app = createTestApp({isSignedIn});
    app.server.addDump();

    await sendReport(app);

    expect(screen.getByRole('button', {name: 'Merged'})).toHaveTextContent(/already on the map/);
});
