import {screen, within} from '@testing-library/react-native';
import {navigationRef} from '../../routes';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {getLastQuery, holdRequests} from '../support/serverControls';
import {
    addNumberedDumps,
    exceedExportLimit,
    launchFromMap,
    listRowTitles,
    VIEWPORT_BBOX
} from './support';

it('shows a skeleton while the first page loads', async () => {
    const app = createTestApp();
    holdRequests(app.server, 'list_dumps');

    await launchFromMap(app, 'DumpList');

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('requests the dumps of the map area', async () => {
    const app = createTestApp();

    await launchFromMap(app, 'DumpList');

    expect(getLastQuery(app.server, 'list_dumps').bbox).toBe(VIEWPORT_BBOX);
});

it('counts every match, not only the loaded page', async () => {
    const app = createTestApp();
    addNumberedDumps(app.server, 31);

    await launchFromMap(app, 'DumpList');

    expect(screen.getByText('31 dumps in the map area')).toBeOnTheScreen();
});

it('gives no exact count above 10,000', async () => {
    const app = createTestApp();
    exceedExportLimit(app.server);

    await launchFromMap(app, 'DumpList');

    expect(screen.getByText('More than 10,000 dumps')).toBeOnTheScreen();
});

it('lists the whole world when there is no map', async () => {
    const app = createTestApp({device: {hasMap: false}});
    addNumberedDumps(app.server, 2);

    await app.launch('DumpList');

    expect(await screen.findByText('2 dumps worldwide')).toBeOnTheScreen();
    expect(getLastQuery(app.server, 'list_dumps').bbox).toBeUndefined();
});

it('loads only the thumbnail of a row', async () => {
    const app = createTestApp();
    addNumberedDumps(app.server, 1);

    await launchFromMap(app, 'DumpList');

    expect(screen.getByTestId('thumbnail', {includeHiddenElements: true})).toHaveProp('source', {
        uri: expect.stringMatching(/\/thumbnail$/)
    });
});

it('opens the pressed dump', async () => {
    const app = createTestApp();
    const [, dump] = addNumberedDumps(app.server, 2);
    await launchFromMap(app, 'DumpList');

    await pressControl(/Dump 2/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'DumpDetail',
        params: {dumpId: dump.id}
    });
});

it('opens Export from the header', async () => {
    await launchFromMap(createTestApp(), 'DumpList');

    await pressControl('Export');

    expect(getRouteName()).toBe('Export');
});

it('offers to report a dump in an empty area', async () => {
    await launchFromMap(createTestApp(), 'DumpList');

    await pressControl('Report a dump');

    expect(getRouteName()).toBe('Report');
});

it('names the connection as the cause of an offline failure', async () => {
    const app = createTestApp({device: {isAirplaneMode: true}});

    await launchFromMap(app, 'DumpList');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});

it('loads the rows and the count on Retry', async () => {
    const app = createTestApp();
    addNumberedDumps(app.server, 1);
    app.server.hasServerErrors = true;
    await launchFromMap(app, 'DumpList');
    app.server.hasServerErrors = false;

    await pressControl('Retry');

    expect(listRowTitles()).toEqual(['Dump 1']);
    expect(screen.getByText('1 dump in the map area')).toBeOnTheScreen();
});

it('scrolls the controls with the rows under large text', async () => {
    const app = createTestApp({fontScale: 2});
    addNumberedDumps(app.server, 1);

    await launchFromMap(app, 'DumpList');

    const list = within(screen.getByTestId('dump-list'));
    expect(list.getByRole('radio', {name: 'All'})).toBeOnTheScreen();
});
