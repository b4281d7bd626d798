import {screen} from '@testing-library/react-native';
import {lightColors} from '../../screens/components';
import {advanceTime, createTestApp, enterText, pressControl} from '../support/createTestApp';
import {TRANSITION_MS} from '../support/durations';
import {getLastQuery} from '../support/serverControls';
import {launchFromMap, listRowTitles} from './support';

const launchMixedList = async () => {
    const app = createTestApp();
    app.server.addDump({placeName: 'Dump 1', types: ['hazardous'], size: 'car'});
    app.server.addDump({placeName: 'Dump 2', status: 'cleaned'});
    app.server.addDump({placeName: 'Dump 3', countryCode: 'AT'});
    await launchFromMap(app, 'DumpList');
    return app;
};

const applyFilters = async (...names) => {
    await pressControl('Filters');
    for (const name of names) {
        await pressControl(name, 'checkbox');
    }
    await pressControl(/^(Show \d+ dumps?|Done)$/);
    await advanceTime(TRANSITION_MS);
};

const chooseCountry = async name => {
    await pressControl('Filters');
    await pressControl('Country', 'radio');
    await enterText('Search', name);
    await pressControl(name, 'radio');
};

it('filters by status', async () => {
    await launchMixedList();

    await pressControl('Cleaned', 'radio');

    expect(listRowTitles()).toEqual(['Dump 2']);
});

it.each(['Hazardous', 'Car load'])('filters by %s', async name => {
    await launchMixedList();

    await applyFilters(name);

    expect(listRowTitles()).toEqual(['Dump 1']);
});

it('sends types and sizes comma-separated', async () => {
    const app = await launchMixedList();

    await applyFilters('Glass', 'Hazardous', 'Bag', 'Car load');

    expect(getLastQuery(app.server, 'list_dumps')).toMatchObject({
        types: 'glass,hazardous',
        sizes: 'bag,car'
    });
});

it("counts the matches on the sheet's button", async () => {
    await launchMixedList();
    await pressControl('Filters');

    await pressControl('Plastic', 'checkbox');

    expect(screen.getByRole('button', {name: 'Show 2 dumps'})).toBeOnTheScreen();
});

it('shows the hazardous filter in amber', async () => {
    await launchMixedList();

    await applyFilters('Hazardous', 'Handful');

    expect(screen.getByText('Hazardous')).toHaveStyle({color: lightColors.warning});
});

it('removes the filter of a pressed chip', async () => {
    const app = await launchMixedList();
    await applyFilters('Glass', 'Hazardous');

    await pressControl('Remove filter: Glass');

    expect(getLastQuery(app.server, 'list_dumps').types).toBe('hazardous');
});

it.each(['Clear all', 'Clear filters'])('lists every dump again after "%s"', async name => {
    await launchMixedList();
    await applyFilters('Glass', 'Handful');

    await pressControl(name);

    expect(listRowTitles()).toHaveLength(3);
});

it('searches a country in place of the map area', async () => {
    const app = await launchMixedList();

    await chooseCountry('Austria');

    expect(getLastQuery(app.server, 'get_dump_summary')).toEqual({status: 'all', country: 'AT'});
    expect(screen.getByText('Austria: 1 dump')).toBeOnTheScreen();
});

it('returns to the map area when the country is removed', async () => {
    await launchMixedList();
    await chooseCountry('Austria');

    await pressControl('Remove filter: Austria');

    expect(screen.getByText('3 dumps in the map area')).toBeOnTheScreen();
});
