/** An invented town. Points are [east, north] in metres from DEMO_TOWN_CENTER. */

import {convertToRadians} from '../../../utils/geography';
import {DEMO_TOWN_CENTER} from '../../fakes/createSimulator';

const METRES_PER_DEGREE = 111_195;
const TOWN_RADIUS_M = 2500;
const BLOCK_SIZE_M = 120;
const GRID_ANGLE = convertToRadians(18);
const RIVER_HALF_WIDTH_M = 45;
const BUILDING_CLEARANCE_M = 30;

const PARKS = [
    {center: [380, 540], radiusM: 250},
    {center: [-440, -900], radiusM: 230},
    {center: [-520, 480], radiusM: 140},
    {center: [-1400, 950], radiusM: 360},
    {center: [1350, -1050], radiusM: 380},
    {center: [1450, 700], radiusM: 200},
    {center: [150, 1750], radiusM: 300},
    {center: [-700, -1750], radiusM: 260}
];

// The server's demo seed keeps its dumps clear of the same centre line.
const getRiverNorth = east => -420 + 160 * Math.sin(east / 520);
const getAvenueNorth = east => 95 - east * 0.22 + 110 * Math.sin(east / 430) ** 2;
const getBridgeRoadEast = north => -130 - north * 0.12 - 170 * Math.sin(north / 560);

const listRange = (limit, step) =>
    Array.from({length: (2 * limit) / step + 1}, (_, index) => index * step - limit);

/** Returns a repeatable pseudo-random number from 0 to 1. */
const hashNumbers = (first, second) =>
    Math.abs(Math.sin(first * 12.9898 + second * 78.233) * 43758.5453) % 1;

const convertToCoordinates = ([east, north]) => [
    DEMO_TOWN_CENTER.lng +
        east / (METRES_PER_DEGREE * Math.cos(convertToRadians(DEMO_TOWN_CENTER.lat))),
    DEMO_TOWN_CENTER.lat + north / METRES_PER_DEGREE
];

const buildLine = (kind, points) => ({
    type: 'Feature',
    properties: {kind},
    geometry: {type: 'LineString', coordinates: points.map(convertToCoordinates)}
});

const buildPolygon = (kind, points) => ({
    type: 'Feature',
    properties: {kind},
    geometry: {type: 'Polygon', coordinates: [[...points, points[0]].map(convertToCoordinates)]}
});

/** Maps the street grid, measured in blocks, onto the town: rotated and slightly curved. */
const locateGridPoint = (column, row) => {
    const x = column * BLOCK_SIZE_M + 26 * Math.sin(column * 1.3) + 70 * Math.sin(row / 5);
    const y = row * BLOCK_SIZE_M + 22 * Math.sin(row * 1.7) + 60 * Math.sin(column / 6);
    return [
        x * Math.cos(GRID_ANGLE) - y * Math.sin(GRID_ANGLE),
        x * Math.sin(GRID_ANGLE) + y * Math.cos(GRID_ANGLE)
    ];
};

const getParkRadius = ({radiusM}, angle) =>
    radiusM * (1 + 0.13 * Math.sin(2 * angle + radiusM) + 0.07 * Math.sin(3 * angle));

const traceParkOutline = (park, scale) =>
    listRange(180, 5)
        .map(convertToRadians)
        .map(angle => [
            park.center[0] + Math.cos(angle) * getParkRadius(park, angle) * scale,
            park.center[1] + Math.sin(angle) * getParkRadius(park, angle) * scale
        ]);

const isBuildable = ([east, north]) =>
    Math.abs(north - getRiverNorth(east)) > RIVER_HALF_WIDTH_M + 2 * BUILDING_CLEARANCE_M &&
    Math.abs(north - getAvenueNorth(east)) > BUILDING_CLEARANCE_M &&
    Math.abs(east - getBridgeRoadEast(north)) > BUILDING_CLEARANCE_M &&
    PARKS.every(park => {
        const [x, y] = [east - park.center[0], north - park.center[1]];
        return Math.hypot(x, y) > getParkRadius(park, Math.atan2(y, x)) + BUILDING_CLEARANCE_M;
    });

const buildBuildings = ([column, row]) => {
    const lotOffsets = hashNumbers(row, column) < 0.6 ? [0.3, 0.7] : [0.23, 0.5, 0.77];
    return lotOffsets
        .flatMap(offset => [0.3, 0.7].map(rowOffset => [column + offset, row + rowOffset]))
        .filter(([x, y]) => hashNumbers(x, y) > 0.14 && isBuildable(locateGridPoint(x, y)))
        .map(([x, y]) => {
            const halfWidth = (0.24 + 0.11 * hashNumbers(y, x)) / lotOffsets.length;
            const halfDepth = 0.1 + 0.07 * hashNumbers(x + y, x);
            return buildPolygon('building', [
                locateGridPoint(x - halfWidth, y - halfDepth),
                locateGridPoint(x + halfWidth, y - halfDepth),
                locateGridPoint(x + halfWidth, y + halfDepth),
                locateGridPoint(x - halfWidth, y + halfDepth)
            ]);
        });
};

/** Returns the streets on the block's west and south sides. Every fourth street is wider. */
const buildStreets = ([column, row]) => {
    const corner = locateGridPoint(column, row);
    const getKind = index => (index % 4 === 0 ? 'wideStreet' : 'street');
    return [
        buildLine(getKind(column + 2), [corner, locateGridPoint(column, row + 1)]),
        buildLine(getKind(row + 2), [corner, locateGridPoint(column + 1, row)])
    ];
};

const traceRiver = halfWidthM => {
    const traceBank = offsetM =>
        listRange(9000, 30).map(east => [east, getRiverNorth(east) + offsetM]);
    return [...traceBank(-halfWidthM), ...traceBank(halfWidthM).reverse()];
};

/** Returns GeoJSON features whose kind property selects their layer. */
export const buildDemoTown = () => {
    const indexes = listRange(Math.ceil(TOWN_RADIUS_M / BLOCK_SIZE_M) + 3, 1);
    const blocks = indexes
        .flatMap(column => indexes.map(row => [column, row]))
        .filter(
            block =>
                Math.hypot(...locateGridPoint(...block)) <
                TOWN_RADIUS_M + 2 * BLOCK_SIZE_M * hashNumbers(...block)
        );
    const roadOffsets = listRange(9000, 30);
    return [
        ...blocks.flatMap(buildBuildings),
        ...blocks.flatMap(buildStreets),
        ...PARKS.map(park => buildPolygon('park', traceParkOutline(park, 1))),
        ...PARKS.map(park => buildLine('path', traceParkOutline(park, 0.66))),
        buildPolygon('park', traceRiver(RIVER_HALF_WIDTH_M + 22)),
        buildPolygon('river', traceRiver(RIVER_HALF_WIDTH_M)),
        buildLine(
            'mainRoad',
            roadOffsets.map(east => [east, getAvenueNorth(east)])
        ),
        buildLine(
            'mainRoad',
            roadOffsets.map(north => [getBridgeRoadEast(north), north])
        )
    ];
};
