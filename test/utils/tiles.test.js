import {expandBoundsToTiles, findTile, listTiles} from '../../utils/tiles';

const FIJI_BOUNDS = {west: 179, south: -18, east: -179, north: -17};

it('finds the tile of a position', () => {
    expect(findTile({lat: 48.1421, lng: 17.1004}, 14)).toEqual({z: 14, x: 8970, y: 5685});
});

it('lists no tile above zoom 14', () => {
    const tiles = listTiles({west: 17.1, south: 48.142, east: 17.1001, north: 48.1421});

    expect(tiles).toEqual([{z: 14, x: 8970, y: 5685}]);
});

it('lists the tiles on both sides of the antimeridian, and none between', () => {
    const columns = new Set(listTiles(FIJI_BOUNDS).map(({z, x}) => `${z}/${x}`));

    expect([...columns]).toEqual(['8/255', '8/0']);
});

it('lists a tile once when both edges of a world-wide view lie in it', () => {
    const tiles = listTiles({west: 20, south: 1, east: 10, north: 80});

    expect(tiles.map(tile => tile.x)).toEqual([1, 0]);
});

it('expands bounds to their tiles across the antimeridian', () => {
    expect(expandBoundsToTiles(FIJI_BOUNDS)).toMatchObject({west: 178.59375, east: -178.59375});
});

it('expands bounds that touch every column to the whole width', () => {
    const bounds = expandBoundsToTiles({west: 20, south: 1, east: 10, north: 80});

    expect(bounds).toMatchObject({west: -180, east: 180});
});
