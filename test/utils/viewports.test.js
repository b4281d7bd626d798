import {buildViewport, isWithinBounds} from '../../utils/viewports';

it.each([
    ['ordinary edges', 17, [16, 18], [16, 18]],
    ['an edge beyond 180°', 179.5, [178, 181], [178, -179]],
    ['edges that enclose the rest of the world', 179.5, [-179, 178], [178, -179]],
    ['edges on another copy of the world', 377, [376, 378], [16, 18]],
    ['a view wider than the world', 10, [-190, 210], [-180, 180]]
])('normalizes %s', (name, centerLng, [west, east], expectedEdges) => {
    const {bounds} = buildViewport({
        center: [centerLng, 0],
        zoom: 5,
        southWest: [west, -1],
        northEast: [east, 1]
    });

    expect([bounds.west, bounds.east]).toEqual(expectedEdges);
});

it('includes ±179.5° and excludes 0° in bounds from 179° to -179°', () => {
    const bounds = {west: 179, south: -1, east: -179, north: 1};

    const longitudes = [179.5, 0, -179.5].filter(lng => isWithinBounds({lat: 0, lng}, bounds));

    expect(longitudes).toEqual([179.5, -179.5]);
});
