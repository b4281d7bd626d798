import {screen} from '@testing-library/react-native';
import {
    createTestApp,
    doubleTapControl,
    getRouteName,
    pressControl
} from '../support/createTestApp';
import {holdRequests, refuseRequests} from '../support/serverControls';
import {storeQueuedAction} from '../support/storeQueuedAction';
import {chooseEventOption} from './support';

const askToDeleteOwnCleaning = async app => {
    const dump = app.server.addDump();
    app.server.addEvent(dump, {kind: 'cleaned', note: 'All gone', canDelete: true});
    await app.launch('DumpDetail', {dumpId: dump.id});
    await chooseEventOption('Marked cleaned', /Delete my entry/);
};

it('does not offer to delete the event of someone else', async () => {
    const app = createTestApp();
    await app.launch('DumpDetail', {dumpId: app.server.addDump().id});

    await pressControl('More options');

    expect(screen.getByText('Flag this entry')).toBeOnTheScreen();
    expect(screen.queryByText('Delete my entry')).toBeNull();
});

it('deletes nothing when the confirmation is cancelled', async () => {
    const app = createTestApp();
    await askToDeleteOwnCleaning(app);

    await pressControl('Cancel');

    expect(app.server.listRequests('delete_event')).toEqual([]);
});

it('shows the recomputed status after a cleaning is deleted', async () => {
    await askToDeleteOwnCleaning(createTestApp());

    await pressControl('Delete');

    expect(await screen.findByRole('button', {name: 'Mark cleaned'})).toBeOnTheScreen();
});

it('removes the event from the history before the refetch completes', async () => {
    const app = createTestApp();
    await askToDeleteOwnCleaning(app);
    holdRequests(app.server, 'get_dump');

    await pressControl('Delete');

    expect(screen.queryByText('All gone')).toBeNull();
});

it('sends one request on a double tap', async () => {
    const app = createTestApp();
    holdRequests(app.server, 'delete_event');
    await askToDeleteOwnCleaning(app);

    await doubleTapControl('Delete');

    expect(app.server.listRequests('delete_event')).toHaveLength(1);
});

it('gives the reason when the 24 hours have passed', async () => {
    const app = createTestApp();
    refuseRequests(app.server, 'delete_event', {status: 403, code: 'deletion_not_allowed'});
    await askToDeleteOwnCleaning(app);

    await pressControl('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/only within 24 hours/);
});

it('treats an event that is already gone as deleted', async () => {
    const app = createTestApp();
    await askToDeleteOwnCleaning(app);
    app.server.dumps[0].events.pop();

    await pressControl('Delete');

    expect(screen.getByText('Entry deleted')).toBeOnTheScreen();
});

describe('the only event', () => {
    const askToDeleteOwnReport = async () => {
        const app = createTestApp();
        await storeQueuedAction(app);
        await app.launch('Activity');
        await pressControl(/New report/);
        await chooseEventOption('Reported', /Delete my entry/);
    };

    it('warns that the dump will be removed', async () => {
        await askToDeleteOwnReport();

        expect(screen.getByText(/the dump will be removed from the map/)).toBeOnTheScreen();
    });

    it('leaves the screen', async () => {
        await askToDeleteOwnReport();

        await pressControl('Delete');

        expect(getRouteName()).toBe('Activity');
    });

    it('disappears from the history that the phone keeps', async () => {
        await askToDeleteOwnReport();

        await pressControl('Delete');

        expect(screen.getByText('Nothing yet – report your first dump')).toBeOnTheScreen();
    });
});
