import {screen} from '@testing-library/react-native';
import {createTestApp, doubleTapControl, navigateTo, pressControl} from '../support/createTestApp';
import {chooseEventOption} from './support';

const AUTHOR = {authorName: 'Igor', authorKey: 'igor-key'};

const listImageUris = () =>
    screen
        .queryAllByTestId(/^(thumbnail|full-photo)$/, {includeHiddenElements: true})
        .map(image => image.props.source.uri);

describe('flagging', () => {
    const openFlagSheet = async app => {
        const dump = app.server.addDump({note: 'Buy cheap tyres'});
        await app.launch('DumpDetail', {dumpId: dump.id});
        await chooseEventOption('Reported', /Flag this entry/);
        return dump;
    };

    const flagAsSpam = async () => {
        await pressControl('It is spam', 'radio');
        await pressControl('Flag and hide');
    };

    it('needs a reason', async () => {
        await openFlagSheet(createTestApp());

        expect(screen.getByRole('button', {name: 'Flag and hide'})).toBeDisabled();
    });

    it('sends the chosen reason for the event', async () => {
        const app = createTestApp();
        const dump = await openFlagSheet(app);

        await flagAsSpam();

        expect(app.server.listRequests('flag_event')).toMatchObject([
            {pathParameters: [dump.events[0].id], body: {reason: 'spam'}}
        ]);
    });

    it('sends one flag on a double tap', async () => {
        const app = createTestApp();
        await openFlagSheet(app);
        await pressControl('It is spam', 'radio');

        await doubleTapControl('Flag and hide');

        expect(app.server.listRequests('flag_event')).toHaveLength(1);
    });

    it('hides the note and the photos of the event', async () => {
        await openFlagSheet(createTestApp());

        await flagAsSpam();

        expect(screen.queryByText('Buy cheap tyres')).toBeNull();
        expect(listImageUris()).toEqual([]);
    });

    it('hides the photo on the dump card of another screen', async () => {
        const dump = await openFlagSheet(createTestApp());
        await flagAsSpam();

        await navigateTo('DumpUpdate', {kind: 'update', dumpId: dump.id});

        expect(listImageUris()).toEqual([]);
    });

    it('keeps the event hidden after a restart', async () => {
        const app = createTestApp();
        const dump = await openFlagSheet(app);
        await flagAsSpam();

        await app.restart('DumpDetail', {dumpId: dump.id});

        expect(screen.getByText(/^1 entry is hidden on this phone/)).toBeOnTheScreen();
    });

    it('says that the flag was not sent when offline', async () => {
        const app = createTestApp();
        await openFlagSheet(app);
        await app.setDevice({isAirplaneMode: true});

        await flagAsSpam();

        expect(screen.getByRole('alert')).toHaveTextContent(/hidden, but your flag was not sent/);
    });

    it('sends a failed flag on Retry', async () => {
        const app = createTestApp();
        await openFlagSheet(app);
        app.server.hasServerErrors = true;
        await flagAsSpam();
        app.server.hasServerErrors = false;

        await pressControl('Retry');

        expect(screen.getByText('Thank you. A moderator will check it.')).toBeOnTheScreen();
    });
});

describe('hiding an author', () => {
    const addDumpWithUpdate = app => {
        const dump = app.server.addDump({note: 'By the fence'});
        app.server.addEvent(dump, {...AUTHOR, note: 'Rude remark'});
        return dump;
    };

    it('is not offered for an anonymous event', async () => {
        const app = createTestApp();
        await app.launch('DumpDetail', {dumpId: app.server.addDump().id});

        await pressControl('More options');

        expect(screen.queryByText(/Hide entries by/)).toBeNull();
    });

    it('hides only the entries of that author', async () => {
        const app = createTestApp();
        await app.launch('DumpDetail', {dumpId: addDumpWithUpdate(app).id});

        await chooseEventOption('Still here', /Hide entries by Igor/);

        expect(screen.queryByText('Rude remark')).toBeNull();
        expect(screen.getByText('By the fence')).toBeOnTheScreen();
    });

    it('is undone in Settings', async () => {
        const app = createTestApp();
        const dump = addDumpWithUpdate(app);
        await app.launch('DumpDetail', {dumpId: dump.id});
        await chooseEventOption('Still here', /Hide entries by Igor/);
        await pressControl('Back');
        await pressControl('Settings', 'tab');

        await pressControl('Show hidden entries');
        await navigateTo('DumpDetail', {dumpId: dump.id});

        expect(screen.getByText('Rude remark')).toBeOnTheScreen();
    });

    it('applies to other dumps', async () => {
        const app = createTestApp();
        await app.launch('DumpDetail', {dumpId: addDumpWithUpdate(app).id});
        await chooseEventOption('Still here', /Hide entries by Igor/);

        await navigateTo('DumpDetail', {dumpId: addDumpWithUpdate(app).id});

        expect(screen.queryByText('Rude remark')).toBeNull();
    });
});
