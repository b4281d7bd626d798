import {useEffect, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture
} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
    constrainTransform,
    fitPhoto,
    IDENTITY_TRANSFORM,
    isZoomed,
    zoomAtPoint
} from '../zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
// A swipe counts as if it had continued at its last velocity for this long.
const SWIPE_PROJECTION_SECONDS = 0.25;

/**
 * Holds the viewer's page and zoom. One pan gesture moves a zoomed photo and otherwise turns the
 * page; a native pager would compete with the pinch for the same touches.
 */
export const usePhotoViewer = (photos, initialIndex) => {
    const {width, height} = useWindowDimensions();
    const [index, setIndex] = useState(initialIndex);
    // The index of the page in view, which is fractional between two pages.
    const pagePosition = useSharedValue(initialIndex);
    const transform = useSharedValue(IDENTITY_TRANSFORM);
    const frame = {width, height};
    const layout = {frame, photoSize: fitPhoto(photos[index], frame)};
    const previousIndex = Math.max(index - 1, 0);
    const nextIndex = Math.min(index + 1, photos.length - 1);

    useEffect(() => {
        transform.set(IDENTITY_TRANSFORM);
        pagePosition.set(withTiming(index));
    }, [index, pagePosition, transform]);

    const pinch = usePinchGesture({
        testID: 'photo-pinch',
        onUpdate: ({scaleChange, focalX, focalY}) => {
            'worklet';
            const zoom = {factor: scaleChange, point: {x: focalX, y: focalY}};
            transform.set(zoomAtPoint(transform.get(), zoom, layout));
        }
    });

    const doubleTap = useTapGesture({
        testID: 'photo-double-tap',
        numberOfTaps: 2,
        maxDistance: MAX_TAP_DISTANCE,
        onActivate: ({x, y}) => {
            'worklet';
            const current = transform.get();
            const factor = (isZoomed(current) ? 1 : DOUBLE_TAP_SCALE) / current.scale;
            transform.set(withTiming(zoomAtPoint(current, {factor, point: {x, y}}, layout)));
        }
    });

    const pan = usePanGesture({
        testID: 'photo-pan',
        averageTouches: true,
        onUpdate: ({changeX, changeY, numberOfPointers}) => {
            'worklet';
            const current = transform.get();
            if (isZoomed(current)) {
                const moved = {
                    scale: current.scale,
                    x: current.x + changeX,
                    y: current.y + changeY
                };
                transform.set(constrainTransform(moved, layout));
            } else if (numberOfPointers === 1) {
                pagePosition.set(
                    clamp(pagePosition.get() - changeX / width, previousIndex, nextIndex)
                );
            }
        },
        onDeactivate: ({velocityX}) => {
            'worklet';
            const isSwipe = pagePosition.get() !== index && !isZoomed(transform.get());
            const projectedPosition =
                pagePosition.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / width;
            const targetIndex = isSwipe
                ? clamp(Math.round(projectedPosition), previousIndex, nextIndex)
                : index;
            pagePosition.set(withTiming(targetIndex));
            scheduleOnRN(setIndex, targetIndex);
        }
    });

    const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

    const zoomAtCenter = factor => {
        const point = {x: width / 2, y: height / 2};
        transform.set(withTiming(zoomAtPoint(transform.get(), {factor, point}, layout)));
    };

    return {
        index,
        frame,
        gesture,
        pagePosition,
        transform,
        zoomAtCenter,
        showPrevious: () => setIndex(previousIndex),
        showNext: () => setIndex(nextIndex)
    };
};
