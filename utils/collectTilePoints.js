/**
 * A region is a tile-shaped area and the cached tile, its source, that supplies its points.
 *
 * @typedef {import('./tiles').TileAddress} TileAddress
 * @typedef {import('../api/schema').TilePoint} TilePoint
 */

import {containsTile, findTile, getParentTile, isWithinTile, listChildTiles} from './tiles';

// Each level multiplies the number of cache lookups by 4.
const MAX_DESCENDANT_DEPTH = 3;
// One of a tile's 8 x 8 grid cells has the area of a tile 3 zoom levels higher.
const CELL_ZOOM_OFFSET = 3;

const findCachedAncestor = (tile, getPoints) => {
    if (tile.z === 0) {
        return null;
    }
    const parent = getParentTile(tile);
    return getPoints(parent) ? parent : findCachedAncestor(parent, getPoints);
};

const hasCachedDescendant = (tile, getPoints, depth) =>
    depth > 0 &&
    listChildTiles(tile).some(
        child => getPoints(child) || hasCachedDescendant(child, getPoints, depth - 1)
    );

const listRegions = (area, getPoints, depth) => {
    if (getPoints(area)) {
        return [{area, source: area}];
    }
    if (hasCachedDescendant(area, getPoints, depth)) {
        return listChildTiles(area).flatMap(child => listRegions(child, getPoints, depth - 1));
    }
    const source = findCachedAncestor(area, getPoints);
    return source ? [{area, source}] : [];
};

// A distant ancestor's cell is larger than a region, so its count can include the dumps of
// another region that draws them from a more detailed tile.
const overlapsDetailedRegion = (point, source, regions) => {
    const cell = findTile(point, source.z + CELL_ZOOM_OFFSET);
    return regions.some(region => region.source.z > source.z && containsTile(cell, region.area));
};

/**
 * Returns the points of tiles, and counts no dump twice. A tile without data is filled from its
 * cached descendants, and elsewhere from its nearest cached ancestor.
 *
 * @param {TileAddress[]} tiles
 * @param {(tile: TileAddress) => TilePoint[] | undefined} getPoints
 * @returns {TilePoint[]}
 */
export const collectTilePoints = (tiles, getPoints) => {
    const regions = tiles.flatMap(tile => listRegions(tile, getPoints, MAX_DESCENDANT_DEPTH));
    return regions.flatMap(({area, source}) =>
        source === area
            ? getPoints(source)
            : getPoints(source)
                  .filter(point => isWithinTile(point, area))
                  .filter(
                      point =>
                          point.dumpCount === 1 || !overlapsDetailedRegion(point, source, regions)
                  )
    );
};
