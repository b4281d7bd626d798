/** Runs the library's real JavaScript on mocks of its native modules. */

import '@rnmapbox/maps/setup-jest';
import {onlineManager} from '@tanstack/react-query';
import {act, fireEventAsync, renderAsync, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {NativeModules, PixelRatio, Platform} from 'react-native';
import {lightColors} from '../../screens/components/theme';
import {buildDumpSource, buildPointFeature} from '../../screens/components/map';
import {createMapView} from '../../services/mapView';
import {advanceTime} from '../support/createTestApp';

const {RNMBXModule, RNMBXCameraModule, RNMBXShapeSourceModule} = NativeModules;
const CENTER = {lat: 48, lng: 17};
const CLUSTER = buildPointFeature(CENTER, {cluster_id: 5, point_count: 12});
const SOURCE = buildDumpSource([{...CENTER, status: 'reported', dumpCount: 3}], lightColors);

// The library's mock lacks these two constants, which both platforms define.
Object.assign(RNMBXModule.EventTypes, {
    CameraChanged: 'CameraChanged',
    MapLoadingError: 'MapLoadingError'
});

const getNativeProps = viewName => screen.UNSAFE_getByType(viewName).props;

const layOutMap = () =>
    fireEventAsync(screen.root, 'layout', {nativeEvent: {layout: {width: 390, height: 760}}});

const mountMap = async props => {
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

const renderMap = async props => {
    const ref = await mountMap(props);
    await layOutMap();
    return ref.current;
};

const emitNativeEvent = (viewName, propName, nativeEvent) =>
    act(async () => getNativeProps(viewName)[propName]({nativeEvent}));

const emitMapChange = (type, payload = {}) =>
    emitNativeEvent('RNMBXMapView', 'onMapChange', {type, payload});

const buildMapState = ({isGestureActive = false, ...properties} = {}) => ({
    properties: {center: [17, 48], zoom: 12, bounds: {ne: [18, 49], sw: [16, 47]}, ...properties},
    gestures: {isGestureActive}
});

const emitCameraChange = fields =>
    emitNativeEvent('RNMBXMapView', 'onCameraChanged', {payload: buildMapState(fields)});

const getLastCameraStop = () => RNMBXCameraModule.updateCameraStop.mock.lastCall[1];

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
});

describe('the access token', () => {
    it.each([undefined, '', '  '])('gives no map when it is %p', accessToken => {
        expect(createMapView(accessToken)).toBeNull();
        expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
    });

    it('is set, and telemetry is turned off once', async () => {
        await renderMap();

        expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.token');
        expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
    });

    it('is awaited before any native map is created', async () => {
        RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise(() => {}));

        await renderMap();

        expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
        expect(screen.UNSAFE_queryByType('RNMBXMapView')).toBeNull();
    });
});

describe('native props', () => {
    it('describe a flat Mercator map that keeps its drags', async () => {
        await renderMap();

        expect(getNativeProps('RNMBXMapView')).toMatchObject({
            projection: 'mercator',
            pitchEnabled: false,
            rotateEnabled: false,
            requestDisallowInterceptTouchEvent: true
        });
    });

    it('turn the gestures off when isInteractive is false', async () => {
        await renderMap({isInteractive: false});

        expect(getNativeProps('RNMBXMapView')).toMatchObject({
            scrollEnabled: false,
            zoomEnabled: false,
            requestDisallowInterceptTouchEvent: false
        });
    });

    it('raise the logo and the attribution by attributionInset', async () => {
        await renderMap({attributionInset: 100});

        expect(getNativeProps('RNMBXMapView')).toMatchObject({
            logoPosition: {bottom: 108},
            attributionPosition: {bottom: 108}
        });
    });

    it('cluster a source with summed properties up to the highest zoom', async () => {
        await renderMap();

        expect(getNativeProps('RNMBXShapeSource')).toMatchObject({
            shape: JSON.stringify(SOURCE.data),
            cluster: 1,
            clusterMaxZoomLevel: 19,
            maxZoomLevel: 20,
            clusterProperties: SOURCE.cluster.properties
        });
    });

    it("name a layer's properties in camel case", async () => {
        await renderMap();

        expect(Object.keys(getNativeProps('RNMBXCircleLayer').reactStyle)).toEqual([
            'circleRadius',
            'circleColor'
        ]);
    });

    it('give the hitbox in physical pixels on Android', async () => {
        const platform = jest.replaceProperty(Platform, 'OS', 'android');

        await renderMap();
        platform.restore();

        expect(getNativeProps('RNMBXShapeSource').hitbox.width).toBe(12 * PixelRatio.get());
    });
});

describe('the handle', () => {
    it('moves the camera to [lng, lat], and keeps the zoom if none is given', async () => {
        const map = await renderMap();

        map.moveCamera({center: {lat: 1, lng: 2}});

        expect(JSON.parse(getLastCameraStop().centerCoordinate).geometry.coordinates).toEqual([
            2, 1
        ]);
        expect(getLastCameraStop()).not.toHaveProperty('zoom');
    });

    it('fits bounds across the antimeridian as [northEast, southWest]', async () => {
        const map = await renderMap();

        map.moveCamera({bounds: {west: 179, south: 1, east: -179, north: 2}, padding: 16});

        const corners = JSON.parse(getLastCameraStop().bounds).features;
        expect(corners.map(corner => corner.geometry.coordinates)).toEqual([
            [181, 2],
            [179, 1]
        ]);
    });

    it('applies a move that precedes the first layout', async () => {
        const ref = await mountMap();

        await act(async () => ref.current.moveCamera({center: CENTER, zoom: 15}));
        await layOutMap();

        expect(getNativeProps('RNMBXCamera').defaultStop.zoom).toBe(15);
    });

    it("returns a cluster's expansion zoom", async () => {
        RNMBXShapeSourceModule.getClusterExpansionZoom.mockResolvedValue({data: 16});
        const map = await renderMap();

        expect(await map.getClusterExpansionZoom(SOURCE.id, CLUSTER)).toBe(16);
    });

    it("returns all of a cluster's leaves", async () => {
        RNMBXShapeSourceModule.getClusterLeaves.mockResolvedValue({data: SOURCE.data});
        const map = await renderMap();

        const leaves = await map.getClusterLeaves(SOURCE.id, CLUSTER);

        expect(RNMBXShapeSourceModule.getClusterLeaves).toHaveBeenCalledWith(
            expect.any(Number),
            JSON.stringify(CLUSTER),
            12,
            0
        );
        expect(leaves).toEqual(SOURCE.data.features);
    });
});

describe('events', () => {
    it('report the viewport once the camera rests, before the map is idle', async () => {
        const onViewportChange = jest.fn();
        await renderMap({onViewportChange});

        await emitCameraChange({zoom: 11});
        await emitCameraChange({zoom: 12});
        await advanceTime(150);

        expect(onViewportChange.mock.calls).toEqual([
            [{center: CENTER, zoom: 12, bounds: {west: 16, south: 47, east: 18, north: 49}}]
        ]);
    });

    it('report an unchanged viewport only once', async () => {
        const onViewportChange = jest.fn();
        await renderMap({onViewportChange});

        await emitMapChange('MapIdle', buildMapState());
        await emitMapChange('MapIdle', buildMapState());

        expect(onViewportChange).toHaveBeenCalledTimes(1);
    });

    it('report a gesture and its fling as a drag', async () => {
        const onDrag = jest.fn();
        await renderMap({onDrag});

        await emitCameraChange({isGestureActive: true});
        await emitCameraChange({center: [17.5, 48]});

        expect(onDrag.mock.calls).toEqual([[CENTER], [{lat: 48, lng: 17.5}]]);
    });

    it('report no drag for moveCamera', async () => {
        const onDrag = jest.fn();
        const map = await renderMap({onDrag});

        map.moveCamera({center: CENTER});
        await emitCameraChange();

        expect(onDrag).not.toHaveBeenCalled();
    });

    it('report the topmost pressed feature', async () => {
        const onPress = jest.fn();
        await renderMap({onPress});
        const payload = {features: [CLUSTER, ...SOURCE.data.features]};

        await emitNativeEvent('RNMBXShapeSource', 'onMapboxShapeSourcePress', {payload});

        expect(onPress).toHaveBeenCalledWith(CLUSTER);
    });

    it('report null for a press beside the features', async () => {
        const onPress = jest.fn();
        await renderMap({onPress});

        await emitNativeEvent('RNMBXMapView', 'onPress', {payload: buildPointFeature(CENTER)});

        expect(onPress).toHaveBeenCalledWith(null);
    });
});

describe('the style', () => {
    const getStyleUrl = () => getNativeProps('RNMBXMapView').styleURL;

    it('follows colorScheme', async () => {
        await renderMap({colorScheme: 'dark'});

        expect(getStyleUrl()).toBe('mapbox://styles/mapbox/dark-v11');
    });

    it('falls back to a bundled background when it cannot load', async () => {
        await renderMap();

        await emitMapChange('MapLoadingError');

        expect(JSON.parse(getStyleUrl())).toMatchObject({layers: [{type: 'background'}]});
    });

    it('stays when only one of its tiles fails', async () => {
        await renderMap();
        await emitMapChange('DidFinishLoadingStyle');

        await emitMapChange('MapLoadingError');

        expect(getStyleUrl()).toBe('mapbox://styles/mapbox/light-v11');
    });

    it('is requested again after a reconnect', async () => {
        onlineManager.setOnline(false);
        await renderMap();
        await emitMapChange('MapLoadingError');

        await act(async () => onlineManager.setOnline(true));

        expect(getStyleUrl()).toBe('mapbox://styles/mapbox/light-v11');
    });
});
