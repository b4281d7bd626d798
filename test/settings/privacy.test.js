import {screen} from '@testing-library/react-native';
import publicPage from '../../server/greenpin/pages/translations/en.json';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';

const openPrivacyOffline = () => createTestApp({device: {isAirplaneMode: true}}).launch('Privacy');

it("shows the statements of the server's public page", async () => {
    // Where the public page gives the support address, the app refers to its own form.
    const statements = Object.values(publicPage.privacy.sections)
        .flatMap(section => section.statements)
        .filter(statement => !statement.includes('{email}'));

    await openPrivacyOffline();

    expect(statements.filter(statement => !screen.queryByText(statement))).toEqual([]);
});

it('credits OpenStreetMap for the country borders', async () => {
    await openPrivacyOffline();

    expect(screen.getByText(/Country borders © OpenStreetMap contributors/)).toBeOnTheScreen();
});

it('leads to the support form', async () => {
    await openPrivacyOffline();

    await pressControl('Contact support');

    expect(getRouteName()).toBe('Support');
});
