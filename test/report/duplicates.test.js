import {screen} from '@testing-library/react-native';
import {advanceTime, createTestApp, enterText, pressControl} from '../support/createTestApp';
import {TRANSITION_MS} from '../support/durations';
import {
    buildPositionToNorth,
    dragPinMap,
    launchReportForm,
    listSentActions,
    submitReport,
    takePhoto
} from './support';

const launchNearDumps = async (distancesM, device) => {
    const app = createTestApp({device});
    const dumps = distancesM.map(distanceM => app.server.addDump(buildPositionToNorth(distanceM)));
    await app.launch('Report');
    await advanceTime(TRANSITION_MS);
    return {app, dumps};
};

it('offers to update a reported dump 10 m away', async () => {
    await launchNearDumps([10]);

    expect(screen.getByText('Someone already reported one 10 m from your pin.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Update that dump instead'})).toBeOnTheScreen();
});

it('checks again after the pin moves', async () => {
    await launchNearDumps([200]);

    await dragPinMap(buildPositionToNorth(195));

    expect(await screen.findByText('Is it this dump?')).toBeOnTheScreen();
});

it('checks only the last position of a drag', async () => {
    const app = await launchReportForm({device: {gps: 'failed'}});

    await dragPinMap(buildPositionToNorth(50));
    await dragPinMap(buildPositionToNorth(100));
    await advanceTime(1_000);

    expect(app.server.listRequests('check_duplicates')).toMatchObject([
        {query: buildPositionToNorth(100)}
    ]);
});

it('keeps the photo and the note when the user chooses to update', async () => {
    const {app, dumps} = await launchNearDumps([10], {gps: 'searching'});
    await takePhoto();
    await enterText('Note', 'It has grown');
    await app.setDevice({gps: 'fix'});
    await pressControl('Update that dump instead');

    await pressControl('Submit');

    expect(listSentActions(app)).toMatchObject([
        {kind: 'update', dumpId: dumps[0].id, note: 'It has grown', photos: [expect.anything()]}
    ]);
});

it('sends the ids of the dumps that the user called different', async () => {
    const {app, dumps} = await launchNearDumps([10, 20]);
    await pressControl('No, it is a different one');

    await submitReport();

    expect(listSentActions(app)).toMatchObject([{dismissedDumpIds: dumps.map(dump => dump.id)}]);
});

it('returns from the update to a new report', async () => {
    const {app, dumps} = await launchNearDumps([10]);
    await pressControl('Update that dump instead');
    await pressControl('Report a different dump instead');

    await submitReport();

    expect(listSentActions(app)).toMatchObject([{kind: 'create', dismissedDumpIds: [dumps[0].id]}]);
});

it('leaves the decision to the server when the sheet is closed without an answer', async () => {
    const {app} = await launchNearDumps([10]);
    await pressControl('Dismiss');
    await advanceTime(TRANSITION_MS);

    await submitReport();

    expect(listSentActions(app)).toMatchObject([{dismissedDumpIds: []}]);
});

it('saves the report although the check fails', async () => {
    await launchNearDumps([10], {hasServerErrors: true});

    await submitReport();

    expect(screen.getByText('Saved')).toBeOnTheScreen();
});
