import {screen} from '@testing-library/react-native';
import {createTestApp, enterText, pressControl} from '../support/createTestApp';
import {holdRequests} from '../support/serverControls';
import {listSentActions, takePhoto} from './support';

const arrangeForm = (kind, dumpFields) => {
    const app = createTestApp({isSignedIn: true});
    return {app, params: {kind, dumpId: app.server.addDump(dumpFields).id}};
};

it.each(['update', 'clean'])('shows which dump the %s form concerns', async kind => {
    const {app, params} = arrangeForm(kind, {placeName: 'Mill Road'});

    await app.launch('DumpUpdate', params);

    expect(screen.getByText('Mill Road')).toBeOnTheScreen();
});

it('requires a photo for "Still here"', async () => {
    const {app, params} = arrangeForm('update');
    await app.launch('DumpUpdate', params);

    await pressControl('Submit');

    expect(screen.getByRole('alert', {name: 'Add at least one photo'})).toBeOnTheScreen();
});

it('sends "Still here" with its note and anonymity', async () => {
    const {app, params} = arrangeForm('update');
    await app.launch('DumpUpdate', params);
    await takePhoto();
    await enterText('Note', 'More tyres');
    await pressControl(/Report anonymously/, 'switch');

    await pressControl('Submit');

    expect(listSentActions(app)).toMatchObject([{...params, note: 'More tyres', anonymous: true}]);
});

it('warns that "Still here" reopens a cleaned dump', async () => {
    const {app, params} = arrangeForm('update', {status: 'cleaned'});

    await app.launch('DumpUpdate', params);

    expect(screen.getByText(/turns its pin red again/)).toBeOnTheScreen();
});

it('marks a dump cleaned without a photo', async () => {
    const {app, params} = arrangeForm('clean');
    await app.launch('DumpUpdate', params);

    await pressControl('Submit');

    expect(listSentActions(app)).toMatchObject([{...params, photos: []}]);
});

it('marks a dump cleaned when camera and photo library are both denied', async () => {
    const {app, params} = arrangeForm('clean');
    await app.setDevice({cameraPermission: 'denied', photoLibraryPermission: 'denied'});
    await app.launch('DumpUpdate', params);

    await pressControl('Submit');

    expect(app.server.dumps).toMatchObject([{status: 'cleaned'}]);
});

it('works offline from the cached dump', async () => {
    const {app, params} = arrangeForm('clean');
    await app.launch('DumpUpdate', params);
    await app.setDevice({isAirplaneMode: true});
    await app.restart('DumpUpdate', params);

    await pressControl('Submit');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('shows a skeleton while the dump loads', async () => {
    const {app, params} = arrangeForm('update');
    holdRequests(app.server, 'get_dump');

    await app.launch('DumpUpdate', params);

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('loads a dump that is not cached with Retry', async () => {
    const {app, params} = arrangeForm('update', {placeName: 'Mill Road'});
    app.server.hasServerErrors = true;
    await app.launch('DumpUpdate', params);
    app.server.hasServerErrors = false;

    await pressControl('Retry');

    expect(screen.getByText('Mill Road')).toBeOnTheScreen();
});
