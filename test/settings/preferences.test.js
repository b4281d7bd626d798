import {screen} from '@testing-library/react-native';
import {advanceTime, createTestApp, pressControl} from '../support/createTestApp';
import {TRANSITION_MS} from '../support/durations';

const openSettings = async options => {
    const app = createTestApp(options);
    await app.launch('Settings');
    return app;
};

const chooseOption = async (rowName, optionName) => {
    await pressControl(rowName);
    await pressControl(optionName, 'radio');
    await advanceTime(TRANSITION_MS);
};

const storeHiddenAuthor = async ({settings}) => {
    const state = JSON.parse(await settings.getItem('persist:root'));
    const moderation = {hiddenEventIds: [], hiddenAuthorKeys: ['key'], hiddenThumbnailUrls: []};
    await settings.setItem(
        'persist:root',
        JSON.stringify({...state, moderation: JSON.stringify(moderation)})
    );
};

it('shows the app version', async () => {
    await openSettings();

    expect(screen.getByText('Greenpin 1.2.3')).toBeOnTheScreen();
});

it('follows the system language by default', async () => {
    await openSettings();

    await pressControl('Language');

    expect(screen.getByRole('radio', {name: 'System (English)'})).toBeChecked();
});

it('offers the system language and ten others', async () => {
    await openSettings();

    await pressControl('Language');

    expect(screen.getAllByRole('radio')).toHaveLength(11);
});

it.each([
    ['Language', 'Slovenčina'],
    ['Units', 'Imperial']
])('keeps the choice of %s after a restart', async (rowName, optionName) => {
    const app = await openSettings();
    await chooseOption(rowName, optionName);

    await app.restart('Settings');

    expect(screen.getByText(optionName)).toBeOnTheScreen();
});

it("changes the account's locale with the language", async () => {
    const app = await openSettings({isSignedIn: true});

    await chooseOption('Language', 'Slovenčina');

    expect(app.server.listRequests('update_account').map(({body}) => body)).toEqual([
        {locale: 'sk'}
    ]);
});

it("changes the account's locale on reconnecting after an offline choice", async () => {
    const app = await openSettings({isSignedIn: true, device: {isAirplaneMode: true}});
    await chooseOption('Language', 'Slovenčina');

    await app.setDevice({isAirplaneMode: false});

    expect(app.user.locale).toBe('sk');
});

it('has no row for hidden entries while nothing is hidden', async () => {
    await openSettings();

    expect(screen.queryByText('Show hidden entries')).toBeNull();
});

it('clears the hidden entries, and with them their row', async () => {
    const app = createTestApp();
    await storeHiddenAuthor(app.services.storage);
    await app.launch('Settings');

    await pressControl('Show hidden entries');

    expect(screen.queryByText('Show hidden entries')).toBeNull();
});
