/** The Web Mercator projection. x and y run from 0 to 1, eastwards and southwards. */

import {convertToRadians} from './geography';

export const projectLongitude = lng => (lng + 180) / 360;

export const projectLatitude = lat =>
    (1 - Math.asinh(Math.tan(convertToRadians(lat))) / Math.PI) / 2;

export const unprojectLongitude = x => x * 360 - 180;

export const unprojectLatitude = y => (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI;
