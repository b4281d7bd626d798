import {collectTilePoints} from '../../utils/collectTilePoints';
import {findTile} from '../../utils/tiles';

// The two positions lie in adjacent tiles of zoom 14 that have one parent.
const WEST = {lat: 48.1421, lng: 17.1004};
const EAST = {lat: 48.1421, lng: 17.125};
const VISIBLE_TILES = [findTile(WEST, 14), findTile(EAST, 14)];

const WEST_PIN = {...WEST, dumpCount: 1};
const EAST_PIN = {...EAST, dumpCount: 1};
const EAST_CELL = {...EAST, dumpCount: 50};

/** Each entry is [tile, points]. */
const createCache = (...entries) => {
    const pointsByTile = new Map(entries.map(([tile, points]) => [JSON.stringify(tile), points]));
    return tile => pointsByTile.get(JSON.stringify(tile));
};

it('takes each point once from an ancestor that two tiles share', () => {
    const getPoints = createCache([findTile(WEST, 4), [WEST_PIN, EAST_CELL]]);

    expect(collectTilePoints(VISIBLE_TILES, getPoints)).toEqual([WEST_PIN, EAST_CELL]);
});

it('clips an ancestor to the tile that has no data', () => {
    const getPoints = createCache(
        [findTile(WEST, 14), [WEST_PIN]],
        [findTile(WEST, 12), [WEST_PIN, EAST_CELL]]
    );

    expect(collectTilePoints(VISIBLE_TILES, getPoints)).toEqual([WEST_PIN, EAST_CELL]);
});

it("omits an ancestor's cell that also counts the dumps of a loaded tile", () => {
    const getPoints = createCache(
        [findTile(WEST, 14), [WEST_PIN]],
        [findTile(WEST, 4), [EAST_CELL]]
    );

    expect(collectTilePoints(VISIBLE_TILES, getPoints)).toEqual([WEST_PIN]);
});

it('prefers a cached descendant, and fills the rest from an ancestor', () => {
    const getPoints = createCache(
        [findTile(WEST, 14), [WEST_PIN]],
        [findTile(WEST, 4), [{...WEST, dumpCount: 50}, EAST_PIN]]
    );

    expect(collectTilePoints([findTile(WEST, 13)], getPoints)).toEqual([WEST_PIN, EAST_PIN]);
});
