export const MAX_MAP_ZOOM = 19;
// Shows single buildings, and separates pins that are about 50 m apart.
export const PIN_ZOOM = 16;
// Below this zoom, a fingertip covers several streets.
export const MIN_STREET_ZOOM = 14;

const wrapLongitude = lng => (Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360));

/** Returns east, plus 360 if the bounds cross the antimeridian, so that it is never below west. */
export const unwrapEast = ({west, east}) => (west > east ? east + 360 : east);

const containsLongitude = ({west, east}, lng) =>
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;

export const isWithinBounds = ({lat, lng}, bounds) =>
    lat >= bounds.south && lat <= bounds.north && containsLongitude(bounds, lng);

const normalizeLongitudes = ({west, east}, centerLng) => {
    if (east - west >= 360) {
        return {west: -180, east: 180};
    }
    const edges = {west: wrapLongitude(west), east: wrapLongitude(east)};
    // Across the antimeridian, Mapbox can sort the edges, which then enclose the rest of the world.
    return containsLongitude(edges, centerLng) ? edges : {west: edges.east, east: edges.west};
};

/**
 * Converts a map library's camera, whose [lng, lat] pairs may lie beyond ±180°.
 *
 * @returns {import('../services/mapTypes').Viewport}
 */
export const buildViewport = ({
    center: [lng, lat],
    zoom,
    southWest: [west, south],
    northEast: [east, north]
}) => ({
    center: {lat, lng: wrapLongitude(lng)},
    zoom,
    bounds: {south, north, ...normalizeLongitudes({west, east}, wrapLongitude(lng))}
});
