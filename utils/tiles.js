/**
 * Web Mercator tiles.
 *
 * @typedef {{z: number, x: number, y: number}} TileAddress
 */

import {projectLatitude, projectLongitude, unprojectLatitude, unprojectLongitude} from './mercator';
import {unwrapEast} from './viewports';

const MAX_TILE_ZOOM = 14;
// With 8 x 8 cells a tile, a cell is then about as wide as a cluster on a phone's screen.
const TILES_PER_LONG_SIDE = 1.5;

const clampIndex = (index, maxIndex) => Math.max(0, Math.min(maxIndex, index));

/** Returns the tile of zoom z that contains the position. */
export const findTile = ({lat, lng}, z) => {
    const convertToIndex = fraction => clampIndex(Math.floor(fraction * 2 ** z), 2 ** z - 1);
    return {z, x: convertToIndex(projectLongitude(lng)), y: convertToIndex(projectLatitude(lat))};
};

export const isWithinTile = (position, tile) => {
    const {x, y} = findTile(position, tile.z);
    return x === tile.x && y === tile.y;
};

export const containsTile = (outer, inner) => {
    const scale = 2 ** (inner.z - outer.z);
    return (
        scale >= 1 &&
        Math.floor(inner.x / scale) === outer.x &&
        Math.floor(inner.y / scale) === outer.y
    );
};

export const getParentTile = ({z, x, y}) => ({
    z: z - 1,
    x: Math.floor(x / 2),
    y: Math.floor(y / 2)
});

export const listChildTiles = ({z, x, y}) =>
    [0, 1].flatMap(row => [0, 1].map(column => ({z: z + 1, x: 2 * x + column, y: 2 * y + row})));

const chooseTileZoom = bounds => {
    const width = (unwrapEast(bounds) - bounds.west) / 360;
    const height = projectLatitude(bounds.south) - projectLatitude(bounds.north);
    const zoom = Math.round(Math.log2(TILES_PER_LONG_SIDE / Math.max(width, height)));
    return clampIndex(zoom, MAX_TILE_ZOOM);
};

/**
 * Lists the tiles of one zoom that cover bounds, each once, from north-west to south-east.
 *
 * @returns {TileAddress[]}
 */
export const listTiles = bounds => {
    const z = chooseTileZoom(bounds);
    const sideCount = 2 ** z;
    const first = findTile({lat: bounds.north, lng: bounds.west}, z);
    const last = findTile({lat: bounds.south, lng: bounds.east}, z);
    const lastX = bounds.west > bounds.east ? last.x + sideCount : last.x;
    const columnCount = Math.min(sideCount, lastX - first.x + 1);

    const tiles = [];
    for (let y = first.y; y <= last.y; y++) {
        for (let column = 0; column < columnCount; column++) {
            tiles.push({z, x: (first.x + column) % sideCount, y});
        }
    }
    return tiles;
};

/** Returns the area that listTiles(bounds) covers. */
export const expandBoundsToTiles = bounds => {
    const tiles = listTiles(bounds);
    const first = tiles[0];
    const last = tiles[tiles.length - 1];
    const sideCount = 2 ** first.z;
    const hasEveryColumn = (last.x + 1) % sideCount === first.x;
    return {
        west: hasEveryColumn ? -180 : unprojectLongitude(first.x / sideCount),
        south: unprojectLatitude((last.y + 1) / sideCount),
        east: hasEveryColumn ? 180 : unprojectLongitude((last.x + 1) / sideCount),
        north: unprojectLatitude(first.y / sideCount)
    };
};
