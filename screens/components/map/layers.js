/** Mapbox Style Specification layers, which both map implementations draw. */

import {TextSizes} from '../theme';

// Pin images have the size of a selected pin, so that none is scaled up.
const PIN_SCALE = 0.74;
// The margin for the shadow, beneath the pin's tip.
const PIN_TIP_OFFSET = 6;
const RING_HOLE_RADIUS = 24;

const DUMP_COUNT = ['get', 'dumpCount'];
const IS_CLUSTER = ['>', DUMP_COUNT, 1];

// A ring has one colour only if all of its dumps have that status.
const RING_IMAGE = [
    'step',
    ['/', ['get', 'cleanedCount'], DUMP_COUNT],
    'ring0',
    ...[1e-9, 'ring1'],
    ...[2, 3, 4, 5, 6, 7].flatMap(eighths => [(eighths - 0.5) / 8, `ring${eighths}`]),
    ...[1, 'ring8']
];

const abbreviateCount = (unit, suffix) => [
    'concat',
    ['to-string', ['floor', ['/', DUMP_COUNT, unit]]],
    suffix
];

const COUNT_TEXT = [
    'step',
    DUMP_COUNT,
    ['to-string', DUMP_COUNT],
    ...[1e4, abbreviateCount(1e3, 'k')],
    ...[1e6, abbreviateCount(1e6, 'M')]
];

const scaleByCount = size => ['step', DUMP_COUNT, size * 0.74, 10, size * 0.86, 100, size];

/** Draws each feature as the pin that its status property names. */
const buildPinLayer = (id, scale) => ({
    id,
    type: 'symbol',
    layout: {
        'icon-image': ['get', 'status'],
        'icon-size': scale,
        'icon-anchor': 'bottom',
        'icon-offset': [0, PIN_TIP_OFFSET],
        'icon-allow-overlap': true
    }
});

export const buildDumpLayers = colors => [
    {
        id: 'cluster-backgrounds',
        type: 'circle',
        filter: IS_CLUSTER,
        paint: {'circle-radius': scaleByCount(RING_HOLE_RADIUS), 'circle-color': colors.surface}
    },
    {
        id: 'clusters',
        type: 'symbol',
        filter: IS_CLUSTER,
        layout: {
            'icon-image': RING_IMAGE,
            'icon-size': scaleByCount(1),
            'icon-allow-overlap': true,
            'text-field': COUNT_TEXT,
            // The base map uses this font too, so its glyphs are cached for offline use.
            'text-font': ['DIN Pro Bold', 'Arial Unicode MS Bold'],
            'text-size': TextSizes.caption.fontSize,
            'text-allow-overlap': true
        },
        paint: {'text-color': colors.textPrimary}
    },
    {...buildPinLayer('pins', PIN_SCALE), filter: ['==', DUMP_COUNT, 1]}
];

export const PENDING_LAYERS = [buildPinLayer('pending-pins', PIN_SCALE)];

export const SELECTION_LAYERS = [buildPinLayer('selected-pin', 1)];

export const buildUserLayers = colors => [
    {
        id: 'user-halo',
        type: 'circle',
        paint: {'circle-radius': 24, 'circle-color': colors.userLocation, 'circle-opacity': 0.2}
    },
    {
        id: 'user-dot',
        type: 'circle',
        paint: {
            'circle-radius': 7,
            'circle-color': colors.userLocation,
            'circle-stroke-width': 3,
            'circle-stroke-color': colors.white
        }
    }
];
