import {screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {createTestApp, pressControl} from '../support/createTestApp';
import {getLastQuery} from '../support/serverControls';
import {launchList, listRowTitles, VIEWPORT} from './support';

it('lists the nearest dump first', async () => {
    await launchList(3);

    expect(listRowTitles()).toEqual(['Dump 1', 'Dump 2', 'Dump 3']);
});

it("shows each dump's distance from the user", async () => {
    await launchList(3);

    expect(screen.getByRole('button', {name: /Dump 1/})).toHaveTextContent(/111 m/);
});

it('lists the newest dump first after the sort is toggled', async () => {
    await launchList(3);

    await pressControl('Nearest first');

    expect(listRowTitles()).toEqual(['Dump 3', 'Dump 2', 'Dump 1']);
});

it('measures from the map centre, and says so, without a location', async () => {
    const app = await launchList(3, {device: {locationPermission: 'denied'}});

    expect(getLastQuery(app.server, 'list_dumps')).toMatchObject(VIEWPORT.center);
    expect(screen.getByText('Distances are from the map centre.')).toBeOnTheScreen();
});

it('measures from the user once the permission is granted', async () => {
    const app = await launchList(3, {device: {locationPermission: 'undetermined'}});

    await pressControl('Use my location');

    expect(getLastQuery(app.server, 'list_dumps')).toMatchObject(DEMO_TOWN_CENTER);
});

it('links to the system settings when the permission is denied', async () => {
    const app = await launchList(3, {device: {locationPermission: 'denied'}});

    await pressControl('Open settings');

    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('sorts by date with neither a location nor a map', async () => {
    const app = createTestApp({device: {hasMap: false, locationPermission: 'denied'}});

    await app.launch('DumpList');

    expect(getLastQuery(app.server, 'list_dumps')).toEqual({status: 'all', sort: 'date'});
    expect(screen.getByRole('button', {name: 'Newest first'})).toBeDisabled();
});
