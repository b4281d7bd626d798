import {fireEventAsync, screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {advanceTime, getRouteName, navigateTo, pressControl} from '../support/createTestApp';
import {
    buildPositionToNorth,
    dragPinMap,
    fillReport,
    getPinMap,
    launchReportForm,
    listSentActions,
    submitReport
} from './support';

const OTHER_POSITION = buildPositionToNorth(100);

describe('GPS', () => {
    it('shows that it is locating', async () => {
        await launchReportForm({device: {gps: 'searching'}});

        expect(screen.getByText('Finding you…')).toBeOnTheScreen();
    });

    it('opens the pin picker from the mini-map while it is locating', async () => {
        await launchReportForm({device: {gps: 'searching'}});

        await pressControl('Tap to place the pin');

        expect(getRouteName()).toBe('PinPicker');
    });

    it('requests a permission that has not been decided', async () => {
        await launchReportForm({device: {locationPermission: 'undetermined'}});

        expect(screen.getByText('Within 8 m')).toBeOnTheScreen();
    });

    it('moves the map to the fix', async () => {
        const app = await launchReportForm({device: {gps: 'searching'}});

        await app.setDevice({gps: 'fix'});

        expect(getPinMap().props.handle.moveCamera).toHaveBeenCalledWith(
            expect.objectContaining({center: DEMO_TOWN_CENTER})
        );
    });

    it('treats a fix at (0, 0) as no fix', async () => {
        await launchReportForm({device: {lat: 0, lng: 0}});

        expect(screen.getByText('Finding you…')).toBeOnTheScreen();
    });

    it('creates two dumps when the user reports, walks 100 m and reports', async () => {
        const app = await launchReportForm();
        await submitReport();
        await app.setDevice(OTHER_POSITION);
        await navigateTo('Report');

        await submitReport();

        expect(app.server.dumps).toMatchObject([DEMO_TOWN_CENTER, OTHER_POSITION]);
    });

    it('does not reuse the fix of the previous report', async () => {
        const app = await launchReportForm();
        await submitReport();
        await app.setDevice({gps: 'searching'});

        await navigateTo('Report');

        expect(screen.getByText('Finding you…')).toBeOnTheScreen();
    });

    it('leaves the pin where the photo was taken when the user walks on', async () => {
        const app = await launchReportForm();
        await fillReport();
        await advanceTime(60_000);
        await app.setDevice(OTHER_POSITION);

        await pressControl('Submit');

        expect(listSentActions(app)).toMatchObject([DEMO_TOWN_CENTER]);
    });

    it('stops in the background', async () => {
        const app = await launchReportForm();

        await app.setDevice({isForeground: false});

        expect(app.services.location.isWatching()).toBe(false);
    });

    it('resumes in the foreground', async () => {
        const app = await launchReportForm();
        await app.setDevice({isForeground: false});

        await app.setDevice({isForeground: true});

        expect(app.services.location.isWatching()).toBe(true);
    });
});

describe('the 50 m rule', () => {
    it('accepts an accuracy of exactly 50 m', async () => {
        const app = await launchReportForm({device: {accuracyM: 50}});

        await submitReport();

        expect(listSentActions(app)).toMatchObject([{accuracyM: 50}]);
    });

    it('blocks a worse fix that is not confirmed', async () => {
        await launchReportForm({device: {accuracyM: 51}});

        await submitReport();

        expect(screen.getByText('Confirm the pin, or move it to the dump')).toBeOnTheScreen();
    });

    it('accepts a worse fix after one tap, even with no map', async () => {
        const app = await launchReportForm({device: {accuracyM: 120, hasMap: false}});
        await pressControl('Confirm pin');

        await submitReport();

        expect(listSentActions(app)).toMatchObject([{...DEMO_TOWN_CENTER, accuracyM: 120}]);
    });
});

describe('a pin placed by hand', () => {
    it.each([{locationPermission: 'denied'}, {gps: 'failed'}])(
        'is asked for with %j',
        async device => {
            await launchReportForm({device});

            expect(screen.getByRole('alert', {name: /Place the pin manually/})).toBeOnTheScreen();
        }
    );

    it('stays when a GPS fix arrives', async () => {
        const app = await launchReportForm({device: {gps: 'failed'}});
        await dragPinMap(OTHER_POSITION);
        await app.setDevice({gps: 'fix'});

        await submitReport();

        expect(listSentActions(app)).toMatchObject([{...OTHER_POSITION, accuracyM: null}]);
    });

    it('is saved in airplane mode', async () => {
        const app = await launchReportForm({device: {isAirplaneMode: true}});
        await dragPinMap(OTHER_POSITION);
        await submitReport();

        await app.setDevice({isAirplaneMode: false});

        expect(app.server.dumps).toMatchObject([OTHER_POSITION]);
    });

    it('does not move the camera during the drag', async () => {
        await launchReportForm({device: {gps: 'failed'}});

        await dragPinMap(OTHER_POSITION);

        expect(getPinMap().props.handle.moveCamera).not.toHaveBeenCalled();
    });

    it('returns to the fix with "Back to my position"', async () => {
        const app = await launchReportForm();
        await dragPinMap(OTHER_POSITION);
        await pressControl('Back to my position');

        await submitReport();

        expect(listSentActions(app)).toMatchObject([{...DEMO_TOWN_CENTER, accuracyM: 8}]);
    });
});

it('asks the user to zoom in while the mini-map is too coarse to place a pin', async () => {
    await launchReportForm();

    await fireEventAsync(getPinMap(), 'viewportChange', {center: DEMO_TOWN_CENTER, zoom: 5});

    expect(screen.getByText('Zoom in to the exact spot')).toBeOnTheScreen();
});
