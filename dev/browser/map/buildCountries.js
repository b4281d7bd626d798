import {feature as convertTopology} from 'topojson-client';
import world from 'world-atlas/countries-110m.json';

// A ring that jumps from 180° to -180° would be drawn as a band around the world.
const unwrapRing = ring => {
    let previousLng = ring[0][0];
    const points = ring.map(([lng, lat]) => {
        previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
        return [previousLng, lat];
    });
    const [firstLng] = points[0];
    const enclosesSouthPole = Math.abs(previousLng - firstLng) > 180;
    return enclosesSouthPole ? [...points, [previousLng, -90], [firstLng, -90], points[0]] : points;
};

/** Returns one GeoJSON feature per country. */
export const buildCountries = () =>
    convertTopology(world, world.objects.countries).features.map(({geometry}) => {
        const polygons =
            geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
        return {
            type: 'Feature',
            properties: {kind: 'land'},
            geometry: {
                type: 'MultiPolygon',
                coordinates: polygons.map(rings => rings.map(unwrapRing))
            }
        };
    });
