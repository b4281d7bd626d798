import {buildPointFeature} from '../../../screens/components/map';
import {advanceTime} from '../../support/createTestApp';
import {
    buildMapState,
    CENTER,
    CLUSTER,
    emitCameraChange,
    emitMapChange,
    emitNativeEvent,
    renderMap,
    SOURCE
} from './nativeMap';

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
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
