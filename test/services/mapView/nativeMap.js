/** Runs the library's real JavaScript on mocks of its native modules. */

import '@rnmapbox/maps/setup-jest';
import {act, fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {NativeModules} from 'react-native';
import {lightColors} from '../../../screens/components/theme';
import {buildDumpSource, buildPointFeature} from '../../../screens/components/map';
import {createMapView} from '../../../services/mapView';

export const {RNMBXModule, RNMBXCameraModule, RNMBXShapeSourceModule} = NativeModules;
export const CENTER = {lat: 48, lng: 17};
export const CLUSTER = buildPointFeature(CENTER, {cluster_id: 5, point_count: 12});
export const SOURCE = buildDumpSource([{...CENTER, status: 'reported', dumpCount: 3}], lightColors);

// The library's mock lacks these two constants, which both platforms define.
Object.assign(RNMBXModule.EventTypes, {
    CameraChanged: 'CameraChanged',
    MapLoadingError: 'MapLoadingError'
});

export const getNativeProps = viewName => screen.UNSAFE_getByType(viewName).props;

export const layOutMap = () =>
    fireEventAsync(screen.root, 'layout', {nativeEvent: {layout: {width: 390, height: 760}}});

export const mountMap = async props => {
    const MapView = createMapView('pk.token');
    const ref = createRef();
    await renderAsync(
        <MapView
            ref={ref}
            label="Map"
            colorScheme="light"
            initialCamera={{center: CENTER, zoom: 12}}
            sources={[SOURCE]}
            {...props}
        />
    );
    return ref;
};

export const renderMap = async props => {
    const ref = await mountMap(props);
    await layOutMap();
    return ref.current;
};

export const emitNativeEvent = (viewName, propName, nativeEvent) =>
    act(async () => getNativeProps(viewName)[propName]({nativeEvent}));

export const emitMapChange = (type, payload = {}) =>
    emitNativeEvent('RNMBXMapView', 'onMapChange', {type, payload});

export const buildMapState = ({isGestureActive = false, ...properties} = {}) => ({
    properties: {center: [17, 48], zoom: 12, bounds: {ne: [18, 49], sw: [16, 47]}, ...properties},
    gestures: {isGestureActive}
});

export const emitCameraChange = fields =>
    emitNativeEvent('RNMBXMapView', 'onCameraChanged', {payload: buildMapState(fields)});

export const getLastCameraStop = () => RNMBXCameraModule.updateCameraStop.mock.lastCall[1];
