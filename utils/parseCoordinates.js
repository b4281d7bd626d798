import {findLinkPosition} from './findLinkPosition';
import {isZeroPosition} from './geography';

const LINK = /geo:|https?:|\.[a-z]{2,}\//i;
const AXIS_LABEL = /\b(?:LAT(?:ITUDE)?|LON(?:G|GITUDE)?|LNG|GPS)\b\.?/g;
const LONGITUDE_LABEL_FIRST = /\b(?:LON|LNG).*\bLAT/;
const TOKEN = /[NSEW]|[-+]?\d+(?:\.\d+)? ?°?/g;
const ONLY_SEPARATORS = /^[\s,;:=/|'"()[\]{}]*\.?$/;

// Token sequences that divide into two angles in one way only; group 1 is the first angle.
// h is a hemisphere letter, d a number with a degree sign, and n any other number.
const TOKEN_LAYOUTS = [
    /^([dn])[dn]$/,
    /^(dn{0,2})dn{0,2}$/,
    /^(h[dn]n{0,2})h[dn]n{0,2}$/,
    /^([dn]n{0,2}h)[dn]n{0,2}h$/
];

class CoordinatesError extends Error {
    constructor(code) {
        super(`coordinates are invalid: ${code}`);
        this.code = code;
    }
}

const rejectIf = (condition, code) => {
    if (condition) {
        throw new CoordinatesError(code);
    }
};

const normalizeSymbols = text =>
    text
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/[º˚*]/g, '°')
        .replace(/[′″‘’“”´`]/g, "'")
        // Copied text often carries zero-width and text direction marks.
        .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/\s+/g, ' ')
        .trim();

/** Commas are decimal separators in "48,14" and "48,14,17,10", but not in "48.14,17.10". */
const replaceDecimalCommas = text =>
    text.replace(/\d+(?:[.,]\d+)+/g, digits =>
        /^\d+,\d+(?:,\d+,\d+)?$/.test(digits) ? digits.replace(/(\d+),(\d+)/g, '$1.$2') : digits
    );

const isHemisphere = token => 'NSEW'.includes(token);

const classifyToken = token => {
    if (isHemisphere(token)) {
        return 'h';
    }
    return token.endsWith('°') ? 'd' : 'n';
};

const splitAngles = tokens => {
    const hemisphereCount = tokens.filter(isHemisphere).length;
    rejectIf(tokens.length === hemisphereCount, 'unreadable');
    rejectIf(tokens.length - hemisphereCount === 1, 'incomplete');

    const layout = tokens.map(classifyToken).join('');
    const match = TOKEN_LAYOUTS.map(pattern => layout.match(pattern)).find(Boolean);
    rejectIf(!match, hemisphereCount === 1 ? 'hemispheres' : 'ambiguous');
    return [tokens.slice(0, match[1].length), tokens.slice(match[1].length)];
};

const parseAngle = tokens => {
    const hemisphere = tokens.find(isHemisphere) ?? '';
    const numberTokens = tokens.filter(token => !isHemisphere(token));
    const numbers = numberTokens.map(token => parseFloat(token));
    const [degrees, minutes = 0, seconds = 0] = numbers;
    const hasMinus = numberTokens[0].startsWith('-');
    rejectIf(hasMinus && hemisphere, 'signAndHemisphere');
    rejectIf(!numbers.slice(0, -1).every(Number.isInteger), 'ambiguous');
    rejectIf(Math.min(minutes, seconds) < 0 || Math.max(minutes, seconds) >= 60, 'minutes');

    const sign = hasMinus || /[SW]/.test(hemisphere) ? -1 : 1;
    return {hemisphere, degrees: sign * (Math.abs(degrees) + minutes / 60 + seconds / 3600)};
};

const parseAnglePair = text => {
    const angleText = replaceDecimalCommas(text.replace(AXIS_LABEL, ' '));
    rejectIf(!ONLY_SEPARATORS.test(angleText.replace(TOKEN, ' ')), 'unreadable');
    // A hyphen between digits can be a separator or a minus sign.
    rejectIf(/\d-\d/.test(angleText), 'ambiguous');

    const [first, second] = splitAngles(angleText.match(TOKEN) ?? []).map(parseAngle);
    const hemispheres = first.hemisphere + second.hemisphere;
    rejectIf(/[NS]{2}|[EW]{2}/.test(hemispheres), 'hemispheres');
    return /^[EW]/.test(hemispheres) || LONGITUDE_LABEL_FIRST.test(text)
        ? {lat: second.degrees, lng: first.degrees}
        : {lat: first.degrees, lng: second.degrees};
};

const parsePosition = text => {
    rejectIf(text === '', 'empty');
    rejectIf(text === '0,0', 'zero');
    const position = LINK.test(text) ? findLinkPosition(text) : parseAnglePair(text.toUpperCase());
    rejectIf(!position, 'link');
    rejectIf(Math.abs(position.lat) > 90, 'latitude');
    rejectIf(Math.abs(position.lng) > 180, 'longitude');
    rejectIf(isZeroPosition(position), 'zero');
    return position;
};

/**
 * Reads decimal degrees, degrees with minutes and seconds, a geo: URI or a map link.
 *
 * @returns {{position: import('../services/types').Position} | {errorCode: string}}
 */
export const parseCoordinates = text => {
    try {
        return {position: parsePosition(normalizeSymbols(text))};
    } catch (error) {
        if (error instanceof CoordinatesError) {
            return {errorCode: error.code};
        }
        throw error;
    }
};
