import {fireEventAsync, screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {createTestApp, pressControl, settleUpdates} from '../support/createTestApp';

const METRES_PER_DEGREE = 111_195;

export const buildPositionToNorth = distanceM => ({
    lat: DEMO_TOWN_CENTER.lat + distanceM / METRES_PER_DEGREE,
    lng: DEMO_TOWN_CENTER.lng
});

export const launchReportForm = async options => {
    const app = createTestApp(options);
    await app.launch('Report');
    return app;
};

export const takePhoto = async () => {
    await pressControl('Camera');
    await pressControl('Take photo');
};

export const fillReport = async () => {
    await takePhoto();
    await pressControl('Bag', 'radio');
    await pressControl('Plastic', 'checkbox');
};

export const submitReport = async () => {
    await fillReport();
    await pressControl('Submit');
};

export const getPinMap = () => screen.getByLabelText('Map for placing the pin');

export const dragPinMap = async center => {
    await fireEventAsync(getPinMap(), 'drag', center);
    await settleUpdates();
};

export const listSentActions = app =>
    app.server.listRequests('submit_action').map(request => request.body);
