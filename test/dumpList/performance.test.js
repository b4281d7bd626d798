import {act, screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import * as runtimeModule from '../../runtime/startRuntime';
import * as dumpTitleModule from '../../utils/getDumpTitle';
import {navigateTo, pressControl, settleUpdates} from '../support/createTestApp';
import {getLastQuery} from '../support/serverControls';
import {launchList, panMap, pullToRefresh, scrollToRow, VIEWPORT} from './support';

const PAGE_SIZE = 30;
const MOVED_POSITION = {lat: 48.2, lng: 17.2};
const PANNED_VIEWPORT = {...VIEWPORT, bounds: {...VIEWPORT.bounds, east: 17.4}};

// Every render of a row calls getDumpTitle.
const rowRenderSpy = jest.spyOn(dumpTitleModule, 'getDumpTitle');
const startRuntimeSpy = jest.spyOn(runtimeModule, 'startRuntime');

const countRowRenders = async runAction => {
    rowRenderSpy.mockClear();
    await runAction();
    return rowRenderSpy.mock.calls.length;
};

const countPageRequests = async (server, runAction) => {
    const initialCount = server.listRequests('list_dumps').length;
    await runAction();
    return server.listRequests('list_dumps').length - initialCount;
};

/** Leaves the last rows of page pageCount on the screen. */
const scrollThroughPages = async pageCount => {
    for (let page = 1; page <= pageCount; page++) {
        await scrollToRow(page * PAGE_SIZE - 6);
    }
};

const cleanDump = async (app, dump) => {
    app.server.addEvent(dump, {kind: 'cleaned'});
    await act(async () => app.services.push.emitMessage({title: 'Update', dumpId: dump.id}));
    await settleUpdates();
};

describe('a GPS change', () => {
    it('refetches nothing', async () => {
        const app = await launchList(3);

        const count = await countPageRequests(app.server, () => app.setDevice(MOVED_POSITION));

        expect(count).toBe(0);
    });

    it('re-renders no row', async () => {
        const app = await launchList(3);

        const count = await countRowRenders(() => app.setDevice(MOVED_POSITION));

        expect(count).toBe(0);
    });

    it('does not move the origin of the next page', async () => {
        const app = await launchList(31);
        await app.setDevice(MOVED_POSITION);

        await scrollThroughPages(1);

        expect(getLastQuery(app.server, 'list_dumps')).toMatchObject({
            ...DEMO_TOWN_CENTER,
            cursor: expect.any(String)
        });
    });

    it('moves the origin at the next refresh', async () => {
        const app = await launchList(3);
        await app.setDevice(MOVED_POSITION);

        await pullToRefresh();

        expect(getLastQuery(app.server, 'list_dumps')).toMatchObject(MOVED_POSITION);
    });
});

it('re-renders no row when an action is queued', async () => {
    const app = await launchList(3);
    await app.setDevice({isAirplaneMode: true});
    const {queue} = await startRuntimeSpy.mock.results.at(-1).value;
    const action = {
        kind: 'update',
        payload: {dumpId: app.server.dumps[0].id, anonymous: true},
        ownerId: null,
        location: {...DEMO_TOWN_CENTER, placeName: null},
        photos: []
    };

    const count = await countRowRenders(() => act(() => queue.enqueueAction(action)));

    expect(count).toBe(0);
});

describe('while the list is hidden', () => {
    it('makes no request for a pan or a status change on the map', async () => {
        const app = await launchList(3);
        await navigateTo('Map');

        await panMap(PANNED_VIEWPORT);
        await pressControl('Cleaned', 'radio');

        expect(app.server.listRequests('list_dumps')).toHaveLength(1);
        expect(app.server.listRequests('get_dump_summary')).toHaveLength(1);
    });

    it('loads the new map area when it is shown again', async () => {
        const app = await launchList(3);
        await navigateTo('Map');
        await panMap(PANNED_VIEWPORT);

        await navigateTo('DumpList');

        expect(getLastQuery(app.server, 'list_dumps').bbox).toContain('17.400000');
    });
});

describe('an invalidation', () => {
    it('re-renders only the row that changed', async () => {
        const app = await launchList(3);

        const count = await countRowRenders(() => cleanDump(app, app.server.dumps[0]));

        expect(count).toBe(1);
    });

    it('refetches only the 2 visible pages', async () => {
        const app = await launchList(300);
        await scrollThroughPages(6);

        const count = await countPageRequests(app.server, () =>
            cleanDump(app, app.server.dumps[0])
        );

        expect(count).toBe(2);
    });

    it('updates a visible row far down the list', async () => {
        const app = await launchList(300);
        await scrollThroughPages(6);

        await cleanDump(app, app.server.dumps[179]);

        expect(screen.getByRole('button', {name: /Dump 180/})).toHaveTextContent(/Cleaned today/);
    });

    it('updates the first rows when the user scrolls back to them', async () => {
        const app = await launchList(300);
        await scrollThroughPages(3);
        await cleanDump(app, app.server.dumps[0]);

        await scrollToRow(0);

        expect(screen.getByText('Cleaned today')).toBeOnTheScreen();
    });
});
