import {version} from '../../package.json';
import {createFakeCameraView} from '../fakes/createFakeCameraView';
import {
    createFakeConnectivity,
    createFakeFacebook,
    createFakeLifecycle,
    createFakeLocation,
    createFakePermissions,
    createFakePush
} from '../fakes/deviceFakes';
import FakeSafeAreaProvider from '../fakes/FakeSafeAreaProvider';
import {createFakeDatePicker} from './createFakeDatePicker';
import {createFakeShare} from './createFakeShare';
import {createFakeKeychain, createFakeStorage} from './createFakeStorage';
import {createFakeTransport} from './createFakeTransport';
import {loadFakeFiles} from './loadFakeFiles';
import FakeMapView from './map/FakeMapView';
import {createFakeGallery, createFakeImageResizer, createPictureSequence} from './photoFakes';

const showSettingsHint = async () =>
    window.alert('A phone opens its system settings here. Use the permission switches instead.');

/** @returns {Promise<import('../../services/types').Services>} */
export const loadPreviewServices = async simulator => ({
    config: await (await fetch('/config.json')).json(),
    CameraView: createFakeCameraView(simulator, createPictureSequence()),
    MapView: simulator.getState().hasMap ? FakeMapView : null,
    SafeAreaProvider: FakeSafeAreaProvider,
    connectivity: createFakeConnectivity(simulator),
    datePicker: createFakeDatePicker(),
    device: {
        appVersion: version,
        getLanguageTags: () => navigator.languages,
        usesMetricSystem: () => true
    },
    facebook: createFakeFacebook(simulator),
    files: await loadFakeFiles(simulator),
    gallery: createFakeGallery(simulator),
    imageResizer: createFakeImageResizer(),
    keychain: createFakeKeychain(),
    lifecycle: createFakeLifecycle(simulator),
    location: createFakeLocation(simulator),
    permissions: createFakePermissions(simulator, showSettingsHint),
    push: createFakePush(),
    reverseGeocoder: {findPlaceName: async () => null},
    share: createFakeShare(),
    storage: createFakeStorage(simulator),
    transport: createFakeTransport(simulator)
});
