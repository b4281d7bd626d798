import {screen} from '@testing-library/react-native';
import {exceedExportLimit, launchFromMap, VIEWPORT, VIEWPORT_BBOX} from '../dumpList/support';
import {listFeatures} from '../map/support';
import {enterText, pressControl} from '../support/createTestApp';
import {getLastQuery, holdRequests} from '../support/serverControls';
import {createExportApp, launchExport} from './support';

describe('area', () => {
    it('exports the map area at any time by default', async () => {
        const app = await launchExport();

        await pressControl('Export 3 dumps');

        expect(getLastQuery(app.server, 'export_csv')).toEqual({
            bbox: VIEWPORT_BBOX,
            status: 'all',
            delimiter: 'comma'
        });
    });

    it('exports a country in place of the map area', async () => {
        const app = await launchExport();
        await pressControl('Country', 'radio');
        await enterText('Search', 'Austria');
        await pressControl('Austria', 'radio');

        await pressControl('Export 1 dump');

        expect(getLastQuery(app.server, 'export_csv')).toEqual({
            country: 'AT',
            status: 'all',
            delimiter: 'comma'
        });
    });

    it('offers the whole world when there is no map', async () => {
        await createExportApp({device: {hasMap: false}}).launch('Export');

        expect(screen.getByRole('radio', {name: 'Worldwide'})).toBeChecked();
    });

    it('outlines bounds that cross the antimeridian the short way', async () => {
        const bounds = {west: 179, south: -1, east: -179, north: 1};

        await launchFromMap(createExportApp(), 'Export', {...VIEWPORT, bounds});

        const [ring] = listFeatures('bounds')[0].geometry.coordinates;
        expect(ring.map(([lng]) => lng)).toEqual([179, 181, 181, 179, 179]);
    });

    it('draws no dump outside the outline', async () => {
        const app = createExportApp();
        app.server.addDump({lng: VIEWPORT.bounds.east + 0.001});

        await launchFromMap(app, 'Export');

        expect(listFeatures('dumps')).toHaveLength(3);
    });
});

describe('filters', () => {
    it('exports one status', async () => {
        const app = await launchExport();
        await pressControl('Cleaned', 'radio');

        await pressControl('Export 1 dump');

        expect(getLastQuery(app.server, 'export_csv').status).toBe('cleaned');
    });

    it('exports the chosen waste types', async () => {
        const app = await launchExport();
        await pressControl('Waste types and sizes, All');
        await pressControl('Hazardous', 'checkbox');
        await pressControl('Done');

        await pressControl('Export 1 dump');

        expect(getLastQuery(app.server, 'export_csv').types).toBe('hazardous');
    });
});

describe('summary', () => {
    it('shows a skeleton while counting', async () => {
        const app = createExportApp();
        holdRequests(app.server, 'get_dump_summary');

        await launchFromMap(app, 'Export');

        expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    });

    it.each([
        '3 dumps',
        '1 cleaned',
        '2 still there',
        '1 hazardous',
        'Most common: Household, Glass'
    ])('says "%s"', async text => {
        await launchExport();

        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    it('counts again on Retry', async () => {
        const app = await launchExport({device: {hasServerErrors: true}});
        await app.setDevice({hasServerErrors: false});

        await pressControl('Retry');

        expect(screen.getByRole('heading', {name: '3 dumps'})).toBeOnTheScreen();
    });

    it('refuses an export without rows', async () => {
        const app = createExportApp();
        app.server.dumps.length = 0;

        await launchFromMap(app, 'Export');

        expect(screen.getByText(/No dumps to export/)).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'Export dumps'})).toBeDisabled();
    });

    it('refuses more than 10,000 rows, and says how to narrow the export', async () => {
        const app = createExportApp();
        exceedExportLimit(app.server);

        await launchFromMap(app, 'Export');

        expect(screen.getByText(/Choose a smaller area/)).toBeOnTheScreen();
        expect(screen.getByRole('button', {name: 'Export dumps'})).toBeDisabled();
    });
});
