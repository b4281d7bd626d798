import {act} from '@testing-library/react-native';
import {
    CENTER,
    CLUSTER,
    getLastCameraStop,
    getNativeProps,
    layOutMap,
    mountMap,
    renderMap,
    RNMBXShapeSourceModule,
    SOURCE
} from './nativeMap';

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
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
