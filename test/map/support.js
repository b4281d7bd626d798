import {fireEventAsync, screen} from '@testing-library/react-native';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {settleUpdates} from '../support/createTestApp';

export const getMap = () => screen.getByTestId('map');

/** Approximates the viewport of a phone at the demo town's latitude. */
export const buildPhoneViewport = ({center = DEMO_TOWN_CENTER, zoom = 15} = {}) => {
    const [halfWidth, halfHeight] = [137 / 2 ** zoom, 178 / 2 ** zoom];
    const bounds = {
        west: center.lng - halfWidth,
        south: center.lat - halfHeight,
        east: center.lng + halfWidth,
        north: center.lat + halfHeight
    };
    return {center, zoom, bounds};
};

export const fireMapEvent = async (eventName, value) => {
    await fireEventAsync(getMap(), eventName, value);
    await settleUpdates();
};

export const showViewport = camera => fireMapEvent('viewportChange', buildPhoneViewport(camera));

export const launchMap = async (app, camera) => {
    await app.launch();
    await showViewport(camera);
};

export const listFeatures = sourceId =>
    getMap().props.sources.find(source => source.id === sourceId).data.features;

export const listPinStatuses = () => listFeatures('dumps').map(({properties}) => properties.status);

export const pressFirstPin = (sourceId = 'dumps') =>
    fireMapEvent('press', listFeatures(sourceId)[0]);
