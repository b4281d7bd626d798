/**
 * The geometry of a zoomed photo, as worklets. A transform is {scale, x, y}, where x and y move
 * the photo's centre from the frame's centre. A layout is {frame, photoSize}, both {width, height}.
 */

import {clamp} from 'react-native-reanimated';

const MAX_SCALE = 5;
// A pinch rarely ends at exactly 1, and such a photo must still swipe to the next.
const MIN_ZOOMED_SCALE = 1.05;

export const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};

export const fitPhoto = (photo, frame) => {
    const ratio = Math.min(frame.width / photo.width, frame.height / photo.height);
    return {width: photo.width * ratio, height: photo.height * ratio};
};

export const isZoomed = ({scale}) => {
    'worklet';
    return scale >= MIN_ZOOMED_SCALE;
};

/** Keeps the photo's edges outside the frame, and centres it along an axis where it is smaller. */
export const constrainTransform = ({scale, x, y}, {frame, photoSize}) => {
    'worklet';
    const maxX = Math.max(0, (photoSize.width * scale - frame.width) / 2);
    const maxY = Math.max(0, (photoSize.height * scale - frame.height) / 2);
    return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
};

/** Multiplies the scale by factor, keeping what is under point (in frame coordinates) there. */
export const zoomAtPoint = (transform, {factor, point}, layout) => {
    'worklet';
    const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
    const ratio = scale / transform.scale;
    const pointX = point.x - layout.frame.width / 2;
    const pointY = point.y - layout.frame.height / 2;
    const x = pointX + (transform.x - pointX) * ratio;
    const y = pointY + (transform.y - pointY) * ratio;
    return constrainTransform({scale, x, y}, layout);
};
