const NUMBER = '([-+]?\\d+(?:\\.\\d+)?)';
const PAIR = `${NUMBER},[+ ]*${NUMBER}`;

// The first match wins, so a link's marker precedes the centre of its viewport.
const LINK_FORMATS = [
    // Yandex Maps
    {pattern: `yandex\\..*[?&](?:pt|whatshere\\[point\\])=${PAIR}`, isLongitudeFirst: true},
    {pattern: `yandex\\..*[?&]ll=${PAIR}`, isLongitudeFirst: true},
    // Mapy.com
    {pattern: `mapy\\..*[?&]id=${PAIR}`, isLongitudeFirst: true},
    {pattern: `mapy\\..*[?&]x=${NUMBER}&y=${NUMBER}`, isLongitudeFirst: true},
    // OpenStreetMap
    {pattern: `[?&]m?lat=${NUMBER}&m?(?:lon|lng)=${NUMBER}`},
    {pattern: `#map=[\\d.]+/${NUMBER}/${NUMBER}`},
    // Bing Maps
    {pattern: `[?&]cp=${NUMBER}~${NUMBER}`},
    // Google Maps, Apple Maps, Waze and geo: URIs
    {pattern: `.*!3d${NUMBER}!4d${NUMBER}`},
    {pattern: `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`},
    {pattern: `/(?:place|search)/${PAIR}`},
    {pattern: `(?:geo: ?|/@|[?&](?:ll|center)=)${PAIR}`}
];

// decodeURIComponent would throw on a link that was cut off inside an escape sequence.
const decodeAsciiEscapes = link => link.replace(/%[2-7][\da-f]/gi, decodeURIComponent);

/** Returns the position in a map link or geo: URI, or null. It does not validate the ranges. */
export const findLinkPosition = link => {
    const decodedLink = decodeAsciiEscapes(link);
    for (const {pattern, isLongitudeFirst} of LINK_FORMATS) {
        const match = decodedLink.match(new RegExp(pattern, 'i'));
        if (match) {
            const [first, second] = match.slice(1).map(Number);
            return isLongitudeFirst ? {lat: second, lng: first} : {lat: first, lng: second};
        }
    }
    return null;
};
