import {screen, within} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {lightColors} from '../../screens/components';
import {createTestApp} from '../support/createTestApp';

const getThumbnailUri = element =>
    within(element).getByTestId('thumbnail', {includeHiddenElements: true}).props.source.uri;

describe('facts', () => {
    it.each([
        ['size', {size: 'car'}, 'Car load'],
        ['waste types', {types: ['plastic', 'glass']}, 'Glass'],
        ['note, once', {note: 'Behind the garages'}, 'Behind the garages'],
        ['status', {status: 'cleaned'}, 'Cleaned']
    ])('shows the %s', async (factName, fields, expectedText) => {
        const app = createTestApp();

        await app.launch('DumpDetail', {dumpId: app.server.addDump(fields).id});

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('shows hazardous waste in amber', async () => {
        const app = createTestApp();

        await app.launch('DumpDetail', {dumpId: app.server.addDump({types: ['hazardous']}).id});

        expect(screen.getByText('Hazardous')).toHaveStyle({color: lightColors.warning});
    });

    it('gives the coordinates and the distance from the last fix', async () => {
        const app = createTestApp();
        const dump = app.server.addDump({lat: DEMO_TOWN_CENTER.lat + 0.001});

        await app.launch('DumpDetail', {dumpId: dump.id});

        expect(screen.getByText('48.14310, 17.10040 · 111 m away')).toBeOnTheScreen();
    });

    it('omits the distance when location is denied', async () => {
        const app = createTestApp({device: {locationPermission: 'denied'}});

        await app.launch('DumpDetail', {dumpId: app.server.addDump().id});

        expect(screen.getByText('48.14210, 17.10040')).toBeOnTheScreen();
    });

    it('leaves the GPS off once there is a fix', async () => {
        const app = createTestApp();

        await app.launch('DumpDetail', {dumpId: app.server.addDump().id});

        expect(app.services.location.isWatching()).toBe(false);
    });

    it('titles a dump without a place name by its coordinates', async () => {
        const app = createTestApp();

        await app.launch('DumpDetail', {dumpId: app.server.addDump({placeName: null}).id});

        expect(screen.getByRole('heading', {name: '48.14210, 17.10040'})).toBeOnTheScreen();
    });
});

describe('before and after', () => {
    it('pairs the last photo of the waste with the cleaning photo', async () => {
        const app = createTestApp();
        const dump = app.server.addDump();
        const update = app.server.addEvent(dump, {kind: 'update'});
        const cleaning = app.server.addEvent(dump, {kind: 'cleaned'});

        await app.launch('DumpDetail', {dumpId: dump.id});

        expect(getThumbnailUri(screen.getByRole('button', {name: /^Before/}))).toContain(
            update.photos[0].thumbnailUrl
        );
        expect(getThumbnailUri(screen.getByRole('button', {name: /^After/}))).toContain(
            cleaning.photos[0].thumbnailUrl
        );
    });

    it('never uses a cleaning photo from before a reopening', async () => {
        const app = createTestApp();
        const dump = app.server.addDump({status: 'cleaned'});
        app.server.addEvent(dump, {kind: 'update'});
        app.server.addEvent(dump, {kind: 'cleaned', photos: []});

        await app.launch('DumpDetail', {dumpId: dump.id});

        expect(screen.queryByText('Before and after')).toBeNull();
    });
});

describe('history', () => {
    const openDumpWith500Events = async () => {
        const app = createTestApp();
        const dump = app.server.addDump();
        while (dump.events.length < 500) {
            app.server.addEvent(dump);
        }
        await app.launch('DumpDetail', {dumpId: dump.id});
    };

    it('lists events newest first, naming only the authors who are not anonymous', async () => {
        const app = createTestApp();
        const dump = app.server.addDump({createdAt: new Date(2026, 11, 28).toISOString()});
        app.server.addEvent(dump, {authorName: 'Jana'});

        await app.launch('DumpDetail', {dumpId: dump.id});

        const captions = screen.getAllByText(/^\d+ \w+ \d{4}/).map(text => text.props.children);
        expect(captions).toEqual(['8 Jan 2027 · Jana', '28 Dec 2026']);
    });

    it('shows the note of an update', async () => {
        const app = createTestApp();
        const dump = app.server.addDump();
        app.server.addEvent(dump, {note: 'It has grown'});

        await app.launch('DumpDetail', {dumpId: dump.id});

        expect(screen.getByText('It has grown')).toBeOnTheScreen();
    });

    it('renders only the rows near the viewport of 500 events', async () => {
        await openDumpWith500Events();

        expect(screen.getAllByTestId('history-event').length).toBeLessThan(25);
    });

    it('loads full photos only for the nearest carousel pages of 500 events', async () => {
        await openDumpWith500Events();

        const fullPhotos = screen.getAllByTestId('full-photo', {includeHiddenElements: true});
        expect(fullPhotos.length).toBeLessThanOrEqual(2);
    });
});
