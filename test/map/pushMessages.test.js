import {act, screen} from '@testing-library/react-native';
import {createTestApp, settleUpdates} from '../support/createTestApp';
import {launchMap, listPinStatuses, pressFirstPin} from './support';

const receivePushMessage = async (app, message) => {
    await act(async () => app.services.push.emitMessage(message));
    await settleUpdates();
};

it('shows a push message', async () => {
    const app = createTestApp();
    await app.launch();

    await receivePushMessage(app, {title: 'Good news', body: 'Willow Lane is clean.'});

    expect(screen.getByText('Good news')).toBeOnTheScreen();
    expect(screen.getByText('Willow Lane is clean.')).toBeOnTheScreen();
});

it('refreshes the dump that a push message names', async () => {
    const app = createTestApp();
    const dump = app.server.addDump();
    await launchMap(app);
    await pressFirstPin();
    app.server.addEvent(dump, {kind: 'cleaned'});

    await receivePushMessage(app, {title: 'Good news', dumpId: dump.id});

    expect(listPinStatuses()).toEqual(['cleaned']);
    expect(screen.getByText('Cleaned today')).toBeOnTheScreen();
});
