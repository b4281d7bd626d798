import {randomUUID} from 'node:crypto';
import {createFakeCameraView} from '../../dev/fakes/createFakeCameraView';
import {
    createFakeConnectivity,
    createFakeFacebook,
    createFakeLifecycle,
    createFakeLocation,
    createFakePermissions,
    createFakePush
} from '../../dev/fakes/deviceFakes';
import FakeSafeAreaProvider from '../../dev/fakes/FakeSafeAreaProvider';
import {simulateNetwork} from '../../dev/fakes/simulateNetwork';
import {createFakeDatePicker} from './createFakeDatePicker';
import FakeMapView from './FakeMapView';
import {createFakeFiles, createFakeKeychain, createFakeKeyValueStore} from './storageFakes';

/** @returns {import('../../services/types').Services} */
export const createFakeServices = (simulator, server) => ({
    config: {apiUrl: 'https://api.greenpin.test'},
    CameraView: createFakeCameraView(simulator, () => 'file:///cache/camera.jpg'),
    MapView: simulator.getState().hasMap ? FakeMapView : null,
    SafeAreaProvider: FakeSafeAreaProvider,
    connectivity: createFakeConnectivity(simulator),
    datePicker: createFakeDatePicker(),
    device: {appVersion: '1.2.3', getLanguageTags: () => ['en-GB'], usesMetricSystem: () => true},
    facebook: createFakeFacebook(simulator),
    files: createFakeFiles(simulator),
    gallery: {pickPhotos: jest.fn(async () => [{uri: 'file:///cache/gallery.jpg'}])},
    imageResizer: {
        resizeImage: jest.fn(async () => ({
            uri: `file:///cache/${randomUUID()}.jpg`,
            byteCount: 400_000
        }))
    },
    keychain: createFakeKeychain(),
    lifecycle: createFakeLifecycle(simulator),
    location: createFakeLocation(simulator),
    permissions: createFakePermissions(
        simulator,
        jest.fn(async () => {})
    ),
    push: createFakePush(),
    reverseGeocoder: {findPlaceName: jest.fn(async () => null)},
    share: {shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {})},
    storage: {
        queue: createFakeKeyValueStore(),
        settings: createFakeKeyValueStore(),
        cache: createFakeKeyValueStore()
    },
    transport: {
        httpAdapter: simulateNetwork(simulator, server.httpAdapter),
        openWebSocket: jest.fn(() => ({send: jest.fn(), close: jest.fn()}))
    }
});
