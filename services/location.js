import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PermissionDeniedError} from './errors';

const MAX_FIX_AGE_MS = 10_000;
const APPROXIMATE_ACCURACY_M = 1_000;
const MAX_APPROXIMATE_FIX_AGE_MS = 20 * 60_000;
const LOW_ACCURACY_DELAY_MS = 3_000;
const FIX_TIMEOUT_MS = 15_000;
const RESTART_DELAY_MS = 10_000;
const PERMISSION_DENIED_CODE = 1;

// A watch ignores the timeout and maximumAge options, and distanceFilter defaults to 100 m.
const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 0};
const LOW_ACCURACY_OPTIONS = {
    enableHighAccuracy: false,
    maximumAge: MAX_FIX_AGE_MS,
    timeout: RESTART_DELAY_MS
};

const convertError = ({code, message}) =>
    code === PERMISSION_DENIED_CODE
        ? new PermissionDeniedError(message)
        : new Error(`geolocation failed with code ${code}: ${message}`);

// With Precise Location off, iOS recomputes the position only a few times an hour.
const getMaxAgeMs = ({accuracy}) =>
    accuracy >= APPROXIMATE_ACCURACY_M ? MAX_APPROXIMATE_FIX_AGE_MS : MAX_FIX_AGE_MS;

// A negative accuracy marks an invalid position, and the server refuses it.
const hasValidAccuracy = ({coords: {accuracy}}) => Number.isFinite(accuracy) && accuracy >= 0;

// iOS begins with a cached position. Android does not, and its timestamps are satellite time,
// which a wrong device clock would fail.
const isFreshPosition = ({coords, timestamp}) =>
    Platform.OS === 'android' || Date.now() - timestamp <= getMaxAgeMs(coords);

const startTracking = ({onFix, onError}) => {
    // Android watches the GPS alone, which is silent indoors and refused under approximate
    // permission. iOS combines its sources, and there getCurrentPosition would end the watch.
    let needsLowAccuracyFix = Platform.OS === 'android';
    let hasFix = false;
    let hasWatchFailed = false;
    let watchId;
    let restartTimer;

    const reportFix = ({coords}) => {
        hasFix = true;
        clearTimeout(timeoutTimer);
        onFix({lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy});
    };

    const requestLowAccuracyFix = () => {
        if (needsLowAccuracyFix) {
            Geolocation.getCurrentPosition(
                position =>
                    needsLowAccuracyFix && hasValidAccuracy(position) && reportFix(position),
                error => needsLowAccuracyFix && handleLowAccuracyError(error),
                LOW_ACCURACY_OPTIONS
            );
        }
    };

    const handleLowAccuracyError = error => {
        if (hasWatchFailed && !hasFix) {
            onError(convertError(error));
        }
    };

    const handleWatchPosition = position => {
        if (hasValidAccuracy(position) && isFreshPosition(position)) {
            needsLowAccuracyFix = false;
            reportFix(position);
        }
    };

    const handleWatchError = error => {
        if (error.code === PERMISSION_DENIED_CODE) {
            onError(convertError(error));
        } else if (Platform.OS === 'android') {
            // A failed watch does not resume when the user switches location on.
            hasWatchFailed = true;
            Geolocation.clearWatch(watchId);
            restartTimer = setTimeout(startWatch, RESTART_DELAY_MS);
            clearTimeout(lowAccuracyTimer);
            requestLowAccuracyFix();
        }
    };

    const startWatch = () => {
        watchId = Geolocation.watchPosition(handleWatchPosition, handleWatchError, WATCH_OPTIONS);
    };

    const lowAccuracyTimer = setTimeout(requestLowAccuracyFix, LOW_ACCURACY_DELAY_MS);
    const timeoutTimer = setTimeout(
        () => onError(new Error(`no fix within the timeout of ${FIX_TIMEOUT_MS} ms`)),
        FIX_TIMEOUT_MS
    );
    startWatch();

    return () => {
        needsLowAccuracyFix = false;
        [lowAccuracyTimer, timeoutTimer, restartTimer].forEach(timer => clearTimeout(timer));
        Geolocation.clearWatch(watchId);
    };
};

/** @returns {import('./types').LocationService} */
export const createLocation = () => {
    Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        // 'playServices' starts asynchronously, and leaves the GPS on if it is stopped meanwhile.
        locationProvider: 'android'
    });

    // Subscribers share one watch, because the library reuses the ids of overlapping watches.
    const subscribers = new Set();
    let stopTracking;

    return {
        watchPosition: subscriber => {
            subscribers.add(subscriber);
            stopTracking?.();
            stopTracking = startTracking({
                onFix: fix => subscribers.forEach(({onFix}) => onFix(fix)),
                onError: error => subscribers.forEach(({onError}) => onError(error))
            });
            return () => {
                subscribers.delete(subscriber);
                if (subscribers.size === 0) {
                    stopTracking();
                }
            };
        }
    };
};
