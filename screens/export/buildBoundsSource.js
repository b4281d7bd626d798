import {unwrapEast} from '../../utils/viewports';
import {buildFeatureCollection} from '../components';

/** @returns {import('../../services/mapTypes').MapSource} A tinted, outlined rectangle. */
export const buildBoundsSource = (bounds, color) => {
    const {west, south, north} = bounds;
    const east = unwrapEast(bounds);
    const ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south]
    ];
    return {
        id: 'bounds',
        data: buildFeatureCollection([
            {type: 'Feature', geometry: {type: 'Polygon', coordinates: [ring]}, properties: {}}
        ]),
        layers: [
            {id: 'bounds-fill', type: 'fill', paint: {'fill-color': color, 'fill-opacity': 0.12}},
            {id: 'bounds-outline', type: 'line', paint: {'line-color': color, 'line-width': 2}}
        ]
    };
};
