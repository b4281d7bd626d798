import {screen} from '@testing-library/react-native';
import {doubleTapControl, pressControl, settleUpdates} from '../support/createTestApp';
import {getLastQuery, holdRequests} from '../support/serverControls';
import {launchExport} from './support';

const chooseFormat = async name => {
    await pressControl('File format, CSV');
    await pressControl(new RegExp(`^${name}`), 'radio');
};

const getSharedFile = app => app.services.share.shareFile.mock.lastCall[0];

it('shares a dated CSV file by default', async () => {
    const app = await launchExport();

    await pressControl('Export 3 dumps');

    expect(getSharedFile(app)).toMatchObject({
        fileName: 'greenpin-dumps-2027-01-08-120000.csv',
        mimeType: 'text/csv'
    });
});

it("writes the server's bytes unchanged", async () => {
    const app = await launchExport();
    const bytes = new TextEncoder().encode('\uFEFFnote\r\nŁódź');
    app.server.handlers.export_csv = () => bytes.buffer;

    await pressControl('Export 3 dumps');

    const writtenBytes = app.services.files.temporaryFiles.get(getSharedFile(app).uri);
    expect([...new Uint8Array(writtenBytes)]).toEqual([...bytes]);
});

it('requests semicolons for Excel', async () => {
    const app = await launchExport();
    await chooseFormat('CSV for Excel');

    await pressControl('Export 3 dumps');

    expect(getLastQuery(app.server, 'export_csv').delimiter).toBe('semicolon');
});

it('shares GeoJSON', async () => {
    const app = await launchExport();
    await chooseFormat('GeoJSON');

    await pressControl('Export 3 dumps');

    expect(app.server.listRequests('export_geojson')).toHaveLength(1);
    expect(getSharedFile(app)).toMatchObject({
        fileName: expect.stringMatching(/\.geojson$/),
        mimeType: 'application/geo+json'
    });
});

it('shows that it is working', async () => {
    const app = await launchExport();
    holdRequests(app.server, 'export_csv');

    await pressControl('Export 3 dumps');

    expect(screen.getByRole('button', {name: 'Preparing the file…'})).toBeBusy();
});

it('exports once on a double tap', async () => {
    const app = await launchExport();
    holdRequests(app.server, 'export_csv');

    await doubleTapControl('Export 3 dumps');

    expect(app.server.listRequests('export_csv')).toHaveLength(1);
});

it('opens no share sheet after the user has left', async () => {
    const app = await launchExport();
    let sendResponse;
    app.server.handlers.export_csv = () => new Promise(resolve => (sendResponse = resolve));
    await pressControl('Export 3 dumps');
    await pressControl('Back');

    sendResponse(new ArrayBuffer(1));
    await settleUpdates();

    expect(app.services.share.shareFile).not.toHaveBeenCalled();
});

it('refuses to export while offline', async () => {
    await launchExport({device: {isAirplaneMode: true}});

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export dumps'})).toBeDisabled();
});

it('allows the export once the connection returns', async () => {
    const app = await launchExport({device: {isAirplaneMode: true}});

    await app.setDevice({isAirplaneMode: false});

    expect(screen.getByRole('button', {name: 'Export 3 dumps'})).toBeEnabled();
});

it('reports a server error', async () => {
    const app = await launchExport();
    app.server.hasServerErrors = true;

    await pressControl('Export 3 dumps');

    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
});

it('clears the error when the selection changes', async () => {
    await launchExport({device: {isStorageFull: true}});
    await pressControl('Export 3 dumps');

    await pressControl('Cleaned', 'radio');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('names free space when the file cannot be written', async () => {
    await launchExport({device: {isStorageFull: true}});

    await pressControl('Export 3 dumps');

    expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
});
