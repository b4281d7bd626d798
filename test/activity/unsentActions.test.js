import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {FAILED_FIELDS} from '../support/buildQueuedAction';
import {advanceTime, createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {TRANSITION_MS} from '../support/durations';
import {holdRequests, refuseRequests} from '../support/serverControls';
import {storeQueuedAction} from '../support/storeQueuedAction';

const OFFLINE = {device: {isAirplaneMode: true}};

const launchWithAction = async (app, fields) => {
    await storeQueuedAction(app, fields);
    await app.launch('Activity');
};

const getList = () => screen.getByTestId('activity-list');

describe('sync states', () => {
    it('says that a pending action waits for a connection', async () => {
        await launchWithAction(createTestApp(OFFLINE));

        expect(getList()).toHaveTextContent(/Pending.*when you are online with the app open/);
    });

    it('shows an action as sending during its upload', async () => {
        const app = createTestApp();
        holdRequests(app.server, 'upload_photo');

        await launchWithAction(app);

        expect(screen.getByText('Sending')).toBeOnTheScreen();
    });

    it.each([
        [500, 'internal_error', /Pending.*We will try again shortly/],
        [429, 'limit_reached', /Waiting.*Limit reached, try later/],
        [422, 'invalid_photo', /Failed.*One of the photos is damaged/]
    ])('explains the answer %d %s', async (status, code, expectedText) => {
        const app = createTestApp();
        refuseRequests(app.server, 'submit_action', {status, code});

        await launchWithAction(app);

        expect(getList()).toHaveTextContent(expectedText);
    });

    it('sends a failed action on Retry', async () => {
        await launchWithAction(createTestApp(), FAILED_FIELDS);

        await pressControl('Retry');

        expect(screen.getByRole('button', {name: 'New report'})).toHaveTextContent(/Sent/);
    });

    it('offers to sign in for an action whose owner is signed out', async () => {
        await launchWithAction(createTestApp(), {ownerId: randomUUID()});

        await pressControl('Sign in');

        expect(getRouteName()).toBe('SignIn');
    });

    it('does not offer to sign in while another account is signed in', async () => {
        await launchWithAction(createTestApp({isSignedIn: true}), {ownerId: randomUUID()});

        expect(screen.getByText('On hold')).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Sign in'})).toBeNull();
    });

    it('puts Discard below the explanation under large text', async () => {
        await launchWithAction(createTestApp({...OFFLINE, fontScale: 2}));

        expect(screen.getByTestId('stacked-controls')).toBeOnTheScreen();
    });
});

describe('Discard', () => {
    const askToDiscard = async () => {
        const app = createTestApp(OFFLINE);
        await launchWithAction(app);
        await pressControl('Discard');
        return app;
    };

    it('removes the action after the confirmation', async () => {
        await askToDiscard();

        await pressControl('Discard entry');

        expect(screen.getByText('Nothing yet – report your first dump')).toBeOnTheScreen();
    });

    it('keeps the action when the confirmation is declined', async () => {
        await askToDiscard();

        await pressControl('Keep it');

        expect(screen.getByText('Pending')).toBeOnTheScreen();
    });

    it('says so when the record cannot be deleted', async () => {
        const app = await askToDiscard();
        jest.spyOn(app.services.storage.queue, 'removeItem').mockRejectedValue(new Error('I/O'));

        await pressControl('Discard entry');

        expect(screen.getByRole('alert')).toHaveTextContent(/Could not discard it/);
    });

    it('withdraws the question when the action is sent in the meantime', async () => {
        const app = await askToDiscard();

        await app.setDevice({isAirplaneMode: false});
        await advanceTime(TRANSITION_MS);

        expect(screen.queryByText('Discard this entry?')).toBeNull();
    });
});

describe('200 queued reports', () => {
    const launchWithOneFailedAction = async app => {
        const createdAt = new Date(Date.now() - 1_000).toISOString();
        for (let sequenceNumber = 1; sequenceNumber < 200; sequenceNumber++) {
            await storeQueuedAction(app, {sequenceNumber, createdAt});
        }
        const failedAction = await storeQueuedAction(app, {sequenceNumber: 200, ...FAILED_FIELDS});
        await app.launch('Activity');
        await advanceTime(1_000);
        return failedAction;
    };

    it('renders only the rows near the viewport', async () => {
        await launchWithOneFailedAction(createTestApp(OFFLINE));

        expect(screen.getAllByText('New report').length).toBeLessThan(25);
    });

    it('renders no other row when one action changes', async () => {
        const app = createTestApp(OFFLINE);
        const failedAction = await launchWithOneFailedAction(app);
        // Every render of an unsent row asks for the URI of its photo.
        const getPhotoUri = jest.spyOn(app.services.files, 'getPhotoUri');

        await pressControl('Retry');

        const renderedFileNames = new Set(getPhotoUri.mock.calls.flat());
        expect([...renderedFileNames]).toEqual([failedAction.photos[0].fileName]);
    });
});
