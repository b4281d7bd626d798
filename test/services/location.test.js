import {nativeModules, setPlatform} from '../native/support/nativeModules';
import {DeviceEventEmitter} from 'react-native';
import {PermissionDeniedError} from '../../services/errors';
import {createLocation} from '../../services/location';

const NO_PROVIDER_ERROR = {code: 2, message: 'No location provider available.'};

const geolocation = nativeModules.RNCGeolocation;
const unsubscribeFunctions = [];

const startWatch = (location = createLocation()) => {
    const subscriber = {onFix: jest.fn(), onError: jest.fn()};
    const unsubscribe = location.watchPosition(subscriber);
    unsubscribeFunctions.push(unsubscribe);
    return {...subscriber, unsubscribe};
};

const buildPosition = ({accuracy = 8, ageMs = 0} = {}) => ({
    coords: {latitude: 48.1, longitude: 17.2, accuracy},
    timestamp: Date.now() - ageMs
});

const emitPosition = fields =>
    DeviceEventEmitter.emit('geolocationDidChange', buildPosition(fields));

const emitError = error => DeviceEventEmitter.emit('geolocationError', error);

const getLowAccuracyRequest = () => {
    const [options, resolve, reject] = geolocation.getCurrentPosition.mock.lastCall;
    return {options, resolve, reject};
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe()));

it('neither prompts for permission nor runs in the background', () => {
    createLocation();

    expect(geolocation.setConfiguration).toHaveBeenCalledWith(
        expect.objectContaining({
            skipPermissionRequests: true,
            enableBackgroundLocationUpdates: false
        })
    );
});

it('watches at high accuracy without a distance filter', () => {
    startWatch();

    expect(geolocation.startObserving).toHaveBeenCalledWith({
        enableHighAccuracy: true,
        distanceFilter: 0
    });
});

it('converts a position to a fix', () => {
    const {onFix} = startWatch();

    emitPosition();

    expect(onFix).toHaveBeenCalledWith({lat: 48.1, lng: 17.2, accuracyM: 8});
});

describe.each([-1, null, NaN])('a position with an accuracy of %s', accuracy => {
    it.each(['android', 'ios'])('is ignored by the watch on %s', platform => {
        setPlatform(platform);
        const {onFix} = startWatch();

        emitPosition({accuracy});

        expect(onFix).not.toHaveBeenCalled();
    });

    it("is ignored by Android's low-accuracy request", () => {
        setPlatform('android');
        const {onFix} = startWatch();
        emitError(NO_PROVIDER_ERROR);

        getLowAccuracyRequest().resolve(buildPosition({accuracy}));

        expect(onFix).not.toHaveBeenCalled();
    });
});

it('reports a timeout after 15 s without a fix', () => {
    const {onError} = startWatch();

    jest.advanceTimersByTime(15_000);

    expect(onError).toHaveBeenCalledWith(new Error('no fix within the timeout of 15000 ms'));
});

it('reports no timeout after a fix', () => {
    const {onError} = startWatch();
    emitPosition();

    jest.advanceTimersByTime(15_000);

    expect(onError).not.toHaveBeenCalled();
});

it('reports a fix that follows the timeout', () => {
    const {onFix} = startWatch();
    jest.advanceTimersByTime(60_000);

    emitPosition();

    expect(onFix).toHaveBeenCalledTimes(1);
});

it('translates code 1 to PermissionDeniedError', () => {
    const {onError} = startWatch();

    emitError({code: 1, message: 'User denied access to location services.'});

    expect(onError).toHaveBeenCalledWith(expect.any(PermissionDeniedError));
});

it('stops the GPS when the last subscriber leaves', () => {
    startWatch().unsubscribe();

    expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
});

it('delivers a fix only to the remaining one of three overlapping subscribers', () => {
    const location = createLocation();
    const first = startWatch(location);
    const second = startWatch(location);
    first.unsubscribe();
    const third = startWatch(location);
    second.unsubscribe();

    emitPosition();

    expect([first, second, third].map(({onFix}) => onFix.mock.calls.length)).toEqual([0, 0, 1]);
});

describe('on iOS', () => {
    it('ignores a position that is older than 10 s', () => {
        const {onFix} = startWatch();

        emitPosition({ageMs: 10_001});

        expect(onFix).not.toHaveBeenCalled();
    });

    it('accepts an older position under approximate permission', () => {
        const {onFix} = startWatch();

        emitPosition({accuracy: 5_000, ageMs: 600_000});

        expect(onFix).toHaveBeenCalledTimes(1);
    });

    it('never calls getCurrentPosition, which would end the watch', () => {
        startWatch();

        emitError({code: 2, message: 'Unable to retrieve location.'});
        jest.advanceTimersByTime(60_000);

        expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
    });
});

describe('on Android', () => {
    beforeEach(() => setPlatform('android'));

    it('accepts a position although the device clock is wrong', () => {
        const {onFix} = startWatch();

        emitPosition({ageMs: 3_600_000});

        expect(onFix).toHaveBeenCalledTimes(1);
    });

    it('requests a fresh low-accuracy fix after 3 s without a fix', () => {
        startWatch();

        jest.advanceTimersByTime(3_000);

        expect(getLowAccuracyRequest().options).toEqual({
            enableHighAccuracy: false,
            maximumAge: 10_000,
            timeout: 10_000
        });
    });

    it('reports a low-accuracy fix under approximate permission', () => {
        const {onFix} = startWatch();
        emitError(NO_PROVIDER_ERROR);

        getLowAccuracyRequest().resolve(buildPosition({accuracy: 2_000}));

        expect(onFix).toHaveBeenCalledWith({lat: 48.1, lng: 17.2, accuracyM: 2_000});
    });

    it('ignores a low-accuracy fix that follows a GPS fix', () => {
        const {onFix} = startWatch();
        jest.advanceTimersByTime(3_000);
        emitPosition();

        getLowAccuracyRequest().resolve(buildPosition({accuracy: 2_000}));

        expect(onFix).toHaveBeenCalledTimes(1);
    });

    it('waits for the GPS when only the low-accuracy request fails', () => {
        const {onError} = startWatch();
        jest.advanceTimersByTime(3_000);

        getLowAccuracyRequest().reject({code: 3, message: 'Location request timed out'});

        expect(onError).not.toHaveBeenCalled();
    });

    it('fails before the timeout when location is switched off', () => {
        const {onError} = startWatch();
        emitError(NO_PROVIDER_ERROR);

        getLowAccuracyRequest().reject(NO_PROVIDER_ERROR);

        expect(onError).toHaveBeenCalledTimes(1);
    });

    it('restarts a failed watch after 10 s', () => {
        startWatch();
        emitError(NO_PROVIDER_ERROR);

        jest.advanceTimersByTime(10_000);

        expect(geolocation.startObserving).toHaveBeenCalledTimes(2);
    });

    it('does not restart a failed watch without subscribers', () => {
        const {unsubscribe} = startWatch();
        emitError(NO_PROVIDER_ERROR);

        unsubscribe();
        jest.advanceTimersByTime(10_000);

        expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
    });
});
