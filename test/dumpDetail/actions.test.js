import {screen, within} from '@testing-library/react-native';
import {navigationRef} from '../../routes';
import {FAILED_FIELDS} from '../support/buildQueuedAction';
import {
    createTestApp,
    doubleTapControl,
    getRouteName,
    pressControl
} from '../support/createTestApp';
import {holdRequests} from '../support/serverControls';
import {storeQueuedAction} from '../support/storeQueuedAction';

const openNewDump = async (app, fields) => {
    const {id: dumpId} = app.server.addDump(fields);
    await app.launch('DumpDetail', {dumpId});
    return dumpId;
};

describe('buttons', () => {
    it('opens the "Still here" form without an account', async () => {
        const dumpId = await openNewDump(createTestApp());

        await pressControl('Still here + new photo');

        expect(navigationRef.getCurrentRoute()).toMatchObject({
            name: 'DumpUpdate',
            params: {kind: 'update', dumpId}
        });
    });

    it('opens the "Mark cleaned" form when signed in', async () => {
        const dumpId = await openNewDump(createTestApp({isSignedIn: true}));

        await pressControl('Mark cleaned');

        expect(navigationRef.getCurrentRoute()).toMatchObject({
            name: 'DumpUpdate',
            params: {kind: 'clean', dumpId}
        });
    });

    it('opens Sign-in, with the "Mark cleaned" form as its next screen, when signed out', async () => {
        const dumpId = await openNewDump(createTestApp());

        await pressControl('Mark cleaned');

        expect(navigationRef.getCurrentRoute()).toMatchObject({
            name: 'SignIn',
            params: {reason: 'clean', next: {name: 'DumpUpdate', params: {kind: 'clean', dumpId}}}
        });
    });

    it('does not offer "Mark cleaned" on a cleaned dump', async () => {
        await openNewDump(createTestApp(), {status: 'cleaned'});

        expect(screen.queryByRole('button', {name: 'Mark cleaned'})).toBeNull();
    });

    it('keeps the buttons out of the scrolling content at the normal text size', async () => {
        await openNewDump(createTestApp());

        expect(screen.getByTestId('dump-history')).not.toContainElement(
            screen.getByRole('button', {name: 'Mark cleaned'})
        );
    });

    it('scrolls the buttons with the content under large text', async () => {
        await openNewDump(createTestApp({fontScale: 2}));

        const list = within(screen.getByTestId('dump-history'));
        expect(list.getByRole('button', {name: 'Mark cleaned'})).toBeOnTheScreen();
    });
});

describe('sharing', () => {
    it('shares the coordinates and the public link', async () => {
        const app = createTestApp();
        const dumpId = await openNewDump(app);

        await pressControl('Share');

        expect(app.services.share.shareText).toHaveBeenCalledWith(
            `Illegal dump at 48.14210, 17.10040\nhttps://api.greenpin.test/share/${dumpId}`
        );
    });

    it('opens one share sheet on a double tap', async () => {
        const app = createTestApp();
        app.services.share.shareText.mockReturnValue(new Promise(() => {}));
        await openNewDump(app);

        await doubleTapControl('Share');

        expect(app.services.share.shareText).toHaveBeenCalledTimes(1);
    });

    it('says so when the share sheet fails', async () => {
        const app = createTestApp();
        app.services.share.shareText.mockRejectedValue(new Error('no activity found'));
        await openNewDump(app);

        await pressControl('Share');

        expect(screen.getByText('Could not share. Please try again.')).toBeOnTheScreen();
    });
});

describe('own unsent action', () => {
    const openDumpOffline = async (app, actionFields) => {
        const dumpId = await openNewDump(app);
        await app.setDevice({isAirplaneMode: true});
        await storeQueuedAction(app, {
            kind: 'update',
            payload: {dumpId, anonymous: true},
            ...actionFields
        });
        await app.restart('DumpDetail', {dumpId});
    };

    it('shows it as pending', async () => {
        await openDumpOffline(createTestApp());

        expect(screen.getByRole('button', {name: 'Still here'})).toHaveTextContent(/Pending/);
    });

    it('omits the action of another dump', async () => {
        const app = createTestApp();

        await openDumpOffline(app, {payload: {dumpId: app.server.addDump().id}});

        expect(screen.queryByText('Pending')).toBeNull();
    });

    it('replaces it with the event once it is sent', async () => {
        const app = createTestApp();
        await openDumpOffline(app);

        await app.setDevice({isAirplaneMode: false});

        expect(screen.queryByText('Pending')).toBeNull();
        expect(screen.getAllByTestId('history-event')).toHaveLength(2);
    });

    it('does not offer a second cleaning while one is pending', async () => {
        const app = createTestApp({isSignedIn: true});

        await openDumpOffline(app, {kind: 'clean', ownerId: app.user.id, photos: []});

        expect(screen.queryByRole('button', {name: 'Mark cleaned'})).toBeNull();
    });

    it('offers "Mark cleaned" on a cleaned dump that it will reopen', async () => {
        const app = createTestApp();
        const {id: dumpId} = app.server.addDump({status: 'cleaned'});
        await storeQueuedAction(app, {kind: 'update', payload: {dumpId, anonymous: true}});
        holdRequests(app.server, 'upload_photo');

        await app.launch('DumpDetail', {dumpId});

        expect(screen.getByRole('button', {name: 'Mark cleaned'})).toBeOnTheScreen();
    });

    it('leads from a failed action to My Activity', async () => {
        await openDumpOffline(createTestApp(), FAILED_FIELDS);

        await pressControl(/Failed/);

        expect(getRouteName()).toBe('Activity');
    });
});
