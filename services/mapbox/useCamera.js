import {useEffect, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {buildViewport, unwrapEast} from '../../utils/viewports';

const ANIMATION_DURATION_MS = 500;
const SETTLE_DELAY_MS = 150;

// A stop without padding inherits that of the previous stop, which would shift its centre.
const buildCameraStop = ({center, zoom, bounds, padding = 0}) => ({
    ...(bounds
        ? {bounds: {ne: [unwrapEast(bounds), bounds.north], sw: [bounds.west, bounds.south]}}
        : {centerCoordinate: [center.lng, center.lat], zoomLevel: zoom}),
    padding: {
        paddingTop: padding,
        paddingRight: padding,
        paddingBottom: padding,
        paddingLeft: padding
    }
});

// Android omits bounds when it cannot compute them.
const readViewport = ({properties: {center, zoom, bounds}}) =>
    bounds && buildViewport({center, zoom, southWest: bounds.sw, northEast: bounds.ne});

/** Translates between the camera part of MapViewProps and Mapbox's Camera and events. */
export const useCamera = ({initialCamera, onDrag, onViewportChange}) => {
    const isMotionReduced = useReducedMotion();
    const [defaultSettings, setDefaultSettings] = useState(() => buildCameraStop(initialCamera));
    const cameraRef = useRef(null);
    const isUserMoveRef = useRef(false);
    const settleTimerRef = useRef(null);
    const lastViewportRef = useRef(null);
    const onViewportChangeRef = useRef(onViewportChange);

    useEffect(() => {
        onViewportChangeRef.current = onViewportChange;
    });

    useEffect(() => () => clearTimeout(settleTimerRef.current), []);

    const reportViewport = viewport => {
        clearTimeout(settleTimerRef.current);
        isUserMoveRef.current = false;
        // The map also becomes idle after a change of data, with the camera where it was.
        if (viewport && JSON.stringify(viewport) !== JSON.stringify(lastViewportRef.current)) {
            lastViewportRef.current = viewport;
            onViewportChangeRef.current?.(viewport);
        }
    };

    const handleCameraChanged = state => {
        const viewport = readViewport(state);
        // On Android, isGestureActive is false during the fling that follows a drag.
        isUserMoveRef.current ||= state.gestures.isGestureActive;
        if (viewport && isUserMoveRef.current) {
            onDrag?.(viewport.center);
        }
        // onMapIdle waits for the base map's tiles, which can take many seconds on a weak signal.
        clearTimeout(settleTimerRef.current);
        settleTimerRef.current = setTimeout(() => reportViewport(viewport), SETTLE_DELAY_MS);
    };

    const moveCamera = target => {
        isUserMoveRef.current = false;
        // MapView mounts its Camera only after its first layout.
        if (!cameraRef.current) {
            setDefaultSettings(({zoomLevel}) => buildCameraStop({zoom: zoomLevel, ...target}));
            return;
        }
        cameraRef.current.setCamera({
            ...buildCameraStop(target),
            animationMode: 'easeTo',
            animationDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS
        });
    };

    return {
        cameraRef,
        defaultSettings,
        moveCamera,
        handleCameraChanged,
        handleMapIdle: state => reportViewport(readViewport(state))
    };
};
