import {screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {launchFromMap} from '../dumpList/support';
import {getMap, launchMap, listPinStatuses} from '../map/support';
import {submitReport} from '../report/support';
import {createTestApp, getRouteName, navigateTo, pressControl} from '../support/createTestApp';

const reportFromTab = async routeName => {
    await launchFromMap(createTestApp(), routeName);
    await pressControl('Report a dump');
    await submitReport();
};

it.each(['DumpList', 'Activity'])(
    'ends on Map with "Sent" when opened from %s',
    async routeName => {
        await reportFromTab(routeName);

        expect(getRouteName()).toBe('Map');
        expect(screen.getByText('Sent')).toBeOnTheScreen();
    }
);

it.each([
    ['DumpList', 'Bag · Plastic'],
    ['Activity', 'New report']
])('shows the report on return to %s', async (routeName, expectedText) => {
    await reportFromTab(routeName);

    await navigateTo(routeName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('the map after Submit', () => {
    const reportFromMap = async () => {
        getMap().props.handle.moveCamera.mockClear();
        await pressControl('Report');
        await submitReport();
    };

    it('moves to a report that is out of view', async () => {
        await launchMap(createTestApp(), {center: {lat: 49, lng: 18}});

        await reportFromMap();

        expect(getMap().props.handle.moveCamera.mock.calls).toEqual([
            [expect.objectContaining({center: DEMO_TOWN_CENTER})]
        ]);
    });

    it.each([
        [12, 16],
        [18, 18]
    ])('goes from zoom %d to %d, where the pin is not clustered', async (zoom, expectedZoom) => {
        await launchMap(createTestApp(), {zoom});

        await reportFromMap();

        expect(getMap().props.handle.moveCamera).toHaveBeenCalledWith(
            expect.objectContaining({zoom: expectedZoom})
        );
    });

    it('shows the new pin although the filter was "Cleaned"', async () => {
        await launchMap(createTestApp());
        await pressControl('Cleaned', 'radio');

        await reportFromMap();

        expect(listPinStatuses()).toEqual(['reported']);
    });
});
