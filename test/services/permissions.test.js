import {setPlatform} from '../native/support/nativeModules';
import {check, checkMultiple, openSettings, requestMultiple} from 'react-native-permissions';
import {createPermissions} from '../../services/permissions';

// Jest resolves the library's iOS files, which lack the Android permission names.
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

const permissions = createPermissions();

beforeEach(() => jest.clearAllMocks());

it.each([
    ['android', 'camera', ['android.permission.CAMERA']],
    ['android', 'location', [FINE_LOCATION, COARSE_LOCATION]],
    ['ios', 'camera', ['ios.permission.CAMERA']],
    ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']]
])('requests the %s permissions for %s', async (platform, name, expected) => {
    setPlatform(platform);

    await permissions.requestPermission(name);

    expect(requestMultiple).toHaveBeenCalledWith(expected);
});

it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied']
])('translates the check result %s to %s', async (result, expected) => {
    checkMultiple.mockResolvedValueOnce({'ios.permission.CAMERA': result});

    expect(await permissions.checkPermission('camera')).toBe(expected);
});

it.each(['denied', 'blocked', 'unavailable'])(
    'translates the request result %s to denied',
    async result => {
        requestMultiple.mockResolvedValueOnce({'ios.permission.CAMERA': result});

        expect(await permissions.requestPermission('camera')).toBe('denied');
    }
);

it('accepts approximate location', async () => {
    setPlatform('android');
    requestMultiple.mockResolvedValueOnce({
        [FINE_LOCATION]: 'denied',
        [COARSE_LOCATION]: 'granted'
    });

    expect(await permissions.requestPermission('location')).toBe('granted');
});

it.each(['android', 'ios'])('grants the photo library on %s without a prompt', async platform => {
    setPlatform(platform);
    check.mockResolvedValue('denied');

    expect(await permissions.requestPermission('photoLibrary')).toBe('granted');
    expect(requestMultiple).not.toHaveBeenCalled();
});

it('denies a photo library that iOS blocks', async () => {
    check.mockResolvedValue('blocked');

    expect(await permissions.checkPermission('photoLibrary')).toBe('denied');
});

it("opens the app's settings, also as a press handler", async () => {
    await permissions.openSettings({nativeEvent: {}});

    expect(openSettings).toHaveBeenCalledWith('application');
});
