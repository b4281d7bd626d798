import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {advanceTime, createTestApp, pressControl} from '../support/createTestApp';
import {STALE_TIME_MS} from '../support/durations';
import {holdRequests} from '../support/serverControls';

const REMOVED_TITLE = 'This dump is not on the map';

const cacheStaleDump = async app => {
    const dump = app.server.addDump();
    await app.launch('DumpDetail', {dumpId: dump.id});
    await advanceTime(STALE_TIME_MS);
    return dump;
};

it('shows a skeleton while the dump loads', async () => {
    const app = createTestApp();
    holdRequests(app.server, 'get_dump');

    await app.launch('DumpDetail', {dumpId: randomUUID()});

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('explains why a dump that is not cached cannot load offline', async () => {
    const app = createTestApp({device: {isAirplaneMode: true}});

    await app.launch('DumpDetail', {dumpId: app.server.addDump().id});

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

it('loads the dump on Retry after a server error', async () => {
    const app = createTestApp();
    app.server.hasServerErrors = true;
    await app.launch('DumpDetail', {dumpId: app.server.addDump().id});
    app.server.hasServerErrors = false;

    await pressControl('Retry');

    expect(screen.getByRole('heading', {name: 'Willow Lane'})).toBeOnTheScreen();
});

it('shows the cached dump with a notice after an offline restart', async () => {
    const app = createTestApp();
    const dump = await cacheStaleDump(app);
    await app.setDevice({isAirplaneMode: true});

    await app.restart('DumpDetail', {dumpId: dump.id});

    expect(screen.getByRole('heading', {name: 'Willow Lane'})).toBeOnTheScreen();
    expect(screen.getByText('Could not refresh. Showing saved data.')).toBeOnTheScreen();
});

it('says that an unknown dump is not on the map', async () => {
    const app = createTestApp();

    await app.launch('DumpDetail', {dumpId: randomUUID()});

    expect(screen.getByText(REMOVED_TITLE)).toBeOnTheScreen();
});

it('replaces a cached dump that now answers 404', async () => {
    const app = createTestApp();
    const dump = await cacheStaleDump(app);
    app.server.dumps.pop();

    await app.restart('DumpDetail', {dumpId: dump.id});

    expect(screen.getByText(REMOVED_TITLE)).toBeOnTheScreen();
});

it('does not bring a removed dump back from the cache when offline', async () => {
    const app = createTestApp();
    const dump = await cacheStaleDump(app);
    app.server.dumps.pop();
    await app.restart('DumpDetail', {dumpId: dump.id});
    await app.setDevice({isAirplaneMode: true});

    await app.restart('DumpDetail', {dumpId: dump.id});

    expect(screen.getByText('Could not load this dump')).toBeOnTheScreen();
});

it.each(['summary', '3f2a', '../me'])(
    'treats the id %s as removed, without a request',
    async dumpId => {
        const app = createTestApp();

        await app.launch('DumpDetail', {dumpId});

        expect(screen.getByText(REMOVED_TITLE)).toBeOnTheScreen();
        expect(app.server.listRequests('get_dump')).toEqual([]);
    }
);

it('opens a dump whose id is in upper case', async () => {
    const app = createTestApp();

    await app.launch('DumpDetail', {dumpId: app.server.addDump().id.toUpperCase()});

    expect(screen.getByRole('heading', {name: 'Willow Lane'})).toBeOnTheScreen();
});
