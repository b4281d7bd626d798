import {Platform} from 'react-native';
import {
    check,
    checkMultiple,
    openSettings,
    PERMISSIONS,
    requestMultiple,
    RESULTS
} from 'react-native-permissions';

const getNativePermissions = name => {
    const {ANDROID, IOS} = PERMISSIONS;
    const permissionsByPlatform = {
        android: {
            camera: [ANDROID.CAMERA],
            // Android 12 and later ignore a request for fine location alone.
            location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]
        },
        ios: {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]}
    };
    return permissionsByPlatform[Platform.OS][name];
};

// The system photo picker needs no permission, so none is ever requested.
const checkPhotoLibrary = async () =>
    Platform.OS === 'ios' && (await check(PERMISSIONS.IOS.PHOTO_LIBRARY)) === RESULTS.BLOCKED
        ? 'denied'
        : 'granted';

/** @returns {import('./types').Permissions} */
export const createPermissions = () => ({
    checkPermission: async name => {
        if (name === 'photoLibrary') {
            return checkPhotoLibrary();
        }
        const results = Object.values(await checkMultiple(getNativePermissions(name)));
        if (results.includes(RESULTS.GRANTED)) {
            return 'granted';
        }
        // In this library, DENIED means that the permission can still be requested.
        return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
    },
    requestPermission: async name => {
        if (name === 'photoLibrary') {
            return checkPhotoLibrary();
        }
        const results = Object.values(await requestMultiple(getNativePermissions(name)));
        return results.includes(RESULTS.GRANTED) ? 'granted' : 'denied';
    },
    openSettings: () => openSettings('application')
});
