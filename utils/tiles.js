import {convertToRadians} from './geography';

/** Returns the Web Mercator tile of zoom z that contains the position. */
export const findTile = ({lat, lng}, z) => {
    const tileCount = 2 ** z;
    const convertToIndex = fraction =>
        Math.max(0, Math.min(tileCount - 1, Math.floor(fraction * tileCount)));
    return {
        z,
        x: convertToIndex((lng + 180) / 360),
        y: convertToIndex((1 - Math.asinh(Math.tan(convertToRadians(lat))) / Math.PI) / 2)
    };
};
