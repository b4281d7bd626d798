import {screen} from '@testing-library/react-native';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {launchMap} from './support';

it.each(['Report', 'Export'])('opens %s from its button', async name => {
    await launchMap(createTestApp());

    await pressControl(name);

    expect(getRouteName()).toBe(name);
});

describe('without a map', () => {
    it('says that the map is unavailable', async () => {
        await createTestApp({device: {hasMap: false}}).launch();

        expect(screen.getByRole('heading', {name: 'Map unavailable'})).toBeOnTheScreen();
    });

    it.each([
        ['Report', 'Report'],
        ['Open the list', 'DumpList']
    ])('offers "%s"', async (buttonName, routeName) => {
        await createTestApp({device: {hasMap: false}}).launch();

        await pressControl(buttonName);

        expect(getRouteName()).toBe(routeName);
    });
});
