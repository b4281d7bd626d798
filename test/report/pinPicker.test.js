import {screen} from '@testing-library/react-native';
import {enterText, pressControl} from '../support/createTestApp';
import {dragPinMap, fillReport, getPinMap, launchReportForm, listSentActions} from './support';

const launchPicker = async device => {
    await launchReportForm({device});
    await pressControl('Open full map or type coordinates');
};

it("starts at the form's pin", async () => {
    await launchPicker();

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('48.14210, 17.10040');
});

it('shows the coordinates of the dragged map', async () => {
    await launchPicker();

    await dragPinMap({lat: -33.9, lng: 18.4});

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('-33.90000, 18.40000');
});

it('moves the map to typed coordinates', async () => {
    await launchPicker();

    await enterText('Coordinates', '41.378N 2.192E');

    expect(getPinMap().props.handle.moveCamera).toHaveBeenLastCalledWith(
        expect.objectContaining({center: {lat: 41.378, lng: 2.192}})
    );
});

it('proposes no position when there is neither a pin nor a street-level map', async () => {
    await launchPicker({locationPermission: 'denied'});

    await pressControl('Use this position');

    expect(screen.getByRole('alert', {name: /type the coordinates/})).toBeOnTheScreen();
});

it('names the cause of impossible coordinates', async () => {
    await launchPicker();
    await enterText('Coordinates', '148.1, 17.1');

    await pressControl('Use this position');

    expect(screen.getByRole('alert', {name: /Latitude must be between/})).toBeOnTheScreen();
});

it('asks before discarding typed coordinates', async () => {
    await launchPicker();
    await enterText('Coordinates', '41.378, 2.192');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('allows a report with neither a map nor a GPS fix', async () => {
    const app = await launchReportForm({device: {hasMap: false, locationPermission: 'denied'}});
    await fillReport();
    await pressControl(/Type coordinates/);
    await enterText('Coordinates', '41,378 2,192');
    await pressControl('Use this position');

    await pressControl('Submit');

    expect(listSentActions(app)).toMatchObject([{lat: 41.378, lng: 2.192, accuracyM: null}]);
});
