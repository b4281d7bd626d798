/** Builders of the elements of MapView's sources prop. */

import {MAX_MAP_ZOOM} from '../../../utils/viewports';
import {buildFeatureCollection, buildPointFeature} from './geoJson';
import {buildDumpLayers, buildUserLayers, PENDING_LAYERS, SELECTION_LAYERS} from './layers';

export const DUMP_SOURCE_ID = 'dumps';

// The native SDKs need the long form, [reduce expression, map expression].
const sumProperty = name => [
    ['+', ['accumulated'], ['get', name]],
    ['get', name]
];

const DUMP_CLUSTERING = {
    radius: 56,
    // Dumps on one spot stay a cluster at every zoom; as pins, one would hide the others.
    maxZoom: MAX_MAP_ZOOM,
    // A tile's point can stand for many dumps, so point_count would be too low.
    properties: {dumpCount: sumProperty('dumpCount'), cleanedCount: sumProperty('cleanedCount')}
};

/** @param {import('../../../api/schema').TilePoint} point */
const buildDumpFeature = ({status, dumpCount, dumpId, ...position}) =>
    buildPointFeature(position, {
        status,
        dumpCount,
        cleanedCount: status === 'cleaned' ? dumpCount : 0,
        ...(dumpId && {dumpId})
    });

export const buildDumpSource = (points, colors) => ({
    id: DUMP_SOURCE_ID,
    data: buildFeatureCollection(points.map(buildDumpFeature)),
    cluster: DUMP_CLUSTERING,
    layers: buildDumpLayers(colors)
});

export const buildSelectionSource = point => ({
    id: 'selection',
    data: buildFeatureCollection(point ? [buildDumpFeature(point)] : []),
    layers: SELECTION_LAYERS
});

export const buildPendingSource = positions => ({
    id: 'pending',
    data: buildFeatureCollection(
        positions.map(position => buildPointFeature(position, {status: 'pending'}))
    ),
    layers: PENDING_LAYERS
});

export const buildUserSource = (fix, colors) => ({
    id: 'user',
    data: buildFeatureCollection(fix ? [buildPointFeature(fix)] : []),
    layers: buildUserLayers(colors)
});
