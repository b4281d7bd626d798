import '@rnmapbox/maps/setup-jest';
import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {PixelRatio, Platform} from 'react-native';
import {createMapView} from '../../../services/mapView';
import {emitMapChange, getNativeProps, renderMap, RNMBXModule, SOURCE} from './nativeMap';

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
