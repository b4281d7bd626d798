const EARTH_RADIUS_M = 6371008.8;
// Half of the last digit that formatCoordinates shows.
const ZERO_TOLERANCE_DEGREES = 0.000005;

export const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** Great-circle distance in metres, by the haversine formula. */
export const measureDistance = (from, to) => {
    const haversine =
        Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(convertToRadians(from.lat)) *
            Math.cos(convertToRadians(to.lat)) *
            Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Uses decimal points in every language, because that is the form that map apps accept. */
export const formatCoordinates = ({lat, lng}) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Formats bounds as the API's bbox parameter. */
export const formatBbox = ({west, south, east, north}) =>
    [west, south, east, north].map(degrees => degrees.toFixed(6)).join(',');

/** The server rejects (0, 0), which is what a receiver without a fix reports. */
export const isZeroPosition = ({lat, lng}) =>
    Math.max(Math.abs(lat), Math.abs(lng)) < ZERO_TOLERANCE_DEGREES;
