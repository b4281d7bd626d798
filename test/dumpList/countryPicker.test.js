import {fireEventAsync, screen} from '@testing-library/react-native';
import {
    createTestApp,
    enterText,
    getRouteName,
    navigateTo,
    pressControl
} from '../support/createTestApp';

it("names the countries in the app's language", async () => {
    const app = createTestApp({settings: {language: 'de'}});

    await app.launch('CountryPicker');

    expect(screen.getByRole('radio', {name: 'Ägypten'})).toBeOnTheScreen();
});

it('marks the chosen country', async () => {
    await createTestApp().launch('CountryPicker');
    await pressControl('Albania', 'radio');

    await navigateTo('CountryPicker');

    expect(screen.getByRole('radio', {name: 'Albania'})).toBeChecked();
});

it('says when no country matches', async () => {
    await createTestApp().launch('CountryPicker');

    await enterText('Search', 'Atlantis');

    expect(screen.getByRole('heading', {name: 'No country found'})).toBeOnTheScreen();
});

it('chooses the only match with the return key', async () => {
    await createTestApp().launch('Export');
    await pressControl('Country', 'radio');
    await enterText('Search', 'slovak');

    await fireEventAsync(screen.getByLabelText('Search'), 'submitEditing');

    expect(await screen.findByRole('button', {name: 'Country, Slovakia'})).toBeOnTheScreen();
});

it('leaves the area unchanged when it is closed without a choice', async () => {
    await createTestApp().launch('Export');
    await pressControl('Country', 'radio');

    await pressControl('Close');

    expect(getRouteName()).toBe('Export');
    expect(screen.getByRole('radio', {name: 'Country'})).not.toBeChecked();
});
