import {submitCredentials} from './support/accountFlow';
import {API_URL} from './support/addresses';
import {PASSWORD} from './support/createTestApi';
import {expect, test} from './support/fixtures';
import {waitForPin} from './support/mapFeatures';
import {submitUpdate} from './support/reportFlow';

test('acceptance check 3: marking a dump cleaned turns its pin green and earns Cleaner', async ({
    page,
    app,
    api,
    emptySite,
    t
}) => {
    const {dumpId} = await api.reportDump(emptySite);
    const session = await api.createAccount('Milan');
    await app.launch({device: emptySite, session, path: `/dumps/${dumpId}`});

    await app.pressControl('Mark cleaned');
    await submitUpdate({app, t}, {hasPhoto: false});

    await expect(page.getByRole('dialog').getByRole('heading', {name: 'Cleaner'})).toBeVisible();
    await app.pressControl('Done');
    await expect(
        page.getByTestId('history-event').filter({hasText: 'Marked cleaned'})
    ).toContainText('Milan');
    await app.pressControl('Back');
    await waitForPin(page, {dumpId, status: 'cleaned'});
});

test('acceptance check 4: a "Still here" photo reopens a cleaned dump', async ({
    page,
    app,
    api,
    emptySite,
    t
}) => {
    const {dumpId} = await api.reportDump(emptySite);
    await api.cleanDump(dumpId);
    await app.launch({device: emptySite, path: `/dumps/${dumpId}`});

    await app.pressControl('Still here + new photo');
    await submitUpdate({app, t});

    await expect
        .poll(() => api.getDump(dumpId))
        .toMatchObject({status: 'reported', cleanedAt: null});
    await expect(page.getByRole('button', {name: 'Mark cleaned', exact: true})).toBeVisible();
});

test('signed out, "Mark cleaned" leads through Sign-in and back to the dump', async ({
    page,
    app,
    api,
    emptySite,
    t
}) => {
    const {dumpId} = await api.reportDump(emptySite);
    const {user} = await api.createAccount('Milan');
    await app.launch({device: emptySite, path: `/dumps/${dumpId}`});

    await app.pressControl('Mark cleaned');
    await submitCredentials(app, {email: user.email, password: PASSWORD});
    await submitUpdate({app, t}, {hasPhoto: false});

    await expect(
        page.getByTestId('history-event').filter({hasText: 'Marked cleaned'})
    ).toContainText('Milan');
});

test('a link opens its dump', async ({page, app, api}) => {
    const {id} = await api.findDemoDump('Willow Lane');

    await app.launch({path: `/dumps/${id}`});

    await expect(page.getByRole('heading', {name: 'Willow Lane'})).toBeVisible();
});

test('Back leads from a linked dump to the map', async ({page, app, api}) => {
    const {id} = await api.findDemoDump('Willow Lane');
    await app.launch({path: `/dumps/${id}`});
    await app.getByText('Willow Lane').waitFor();

    await app.pressControl('Back');

    await expect(page.getByRole('tab', {name: 'Map', selected: true})).toBeVisible();
});

test('a link with a truncated id says that the dump is not on the map', async ({app}) => {
    await app.launch({path: '/dumps/3f2a'});

    await expect(app.getByText('This dump is not on the map')).toBeVisible();
});

test('the shared link opens the public page of the dump', async ({page, app, api}) => {
    const {id} = await api.findDemoDump('Willow Lane');
    await app.launch({path: `/dumps/${id}`});
    const sharedText = page.waitForEvent('dialog').then(async dialog => {
        await dialog.dismiss();
        return dialog.message();
    });

    await app.pressControl('Share');

    const [, path] = (await sharedText).split(API_URL);
    expect(await api.sendRequest('get', path)).toContain('Willow Lane');
});
