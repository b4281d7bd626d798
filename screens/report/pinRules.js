/**
 * @typedef {object} ReportPin
 * @property {number} lat
 * @property {number} lng
 * @property {?number} accuracyM Null for a pin that was placed by hand.
 * @property {'gps' | 'confirmedGps' | 'drag' | 'coordinates'} source
 */

import {measureDistance} from '../../utils/geography';

const MAX_ACCURACY_M = 50;
// The GPS is off while the camera is open, and needs this long for a fix of the photo's position.
const FIX_AFTER_PHOTO_TIMEOUT_MS = 10_000;

export const createGpsPin = fix => ({...fix, source: 'gps'});

export const createManualPin = ({lat, lng}, source) => ({lat, lng, accuracyM: null, source});

export const isManualPin = pin => pin?.accuracyM === null;

export const needsConfirmation = pin => pin?.source === 'gps' && pin.accuracyM > MAX_ACCURACY_M;

/** An accurate pin stays where the dump was photographed, so that the user can walk on. */
export const shouldFollowGps = ({pin, photos}) => {
    if (!pin || needsConfirmation(pin)) {
        return true;
    }
    const hasEarlierPhoto = photos.some(
        ({source, takenAt}) =>
            source === 'camera' && Date.now() - Date.parse(takenAt) > FIX_AFTER_PHOTO_TIMEOUT_MS
    );
    return pin.source === 'gps' && !hasEarlierPhoto;
};

export const isAwayFromFix = (pin, fix) =>
    isManualPin(pin) || measureDistance(pin, fix) > fix.accuracyM;

/** @returns {'denied' | 'failed' | 'locating' | 'manual' | 'confirmed' | 'inaccurate' | 'accurate'} */
export const getPinStatus = ({pin, permissionStatus, hasFailed}) => {
    if (!pin && permissionStatus === 'denied') {
        return 'denied';
    }
    if (!pin) {
        return hasFailed ? 'failed' : 'locating';
    }
    if (pin.source === 'gps') {
        return needsConfirmation(pin) ? 'inaccurate' : 'accurate';
    }
    return pin.source === 'confirmedGps' ? 'confirmed' : 'manual';
};
