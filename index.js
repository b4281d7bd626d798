import './polyfills';
import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from './App';
import {name as appName} from './app.json';
import CameraView from './services/CameraView';
import {createConfig} from './services/config';
import {createConnectivity} from './services/connectivity';
import {createDatePicker} from './services/datePicker';
import {createDevice} from './services/device';
import {createFacebook} from './services/facebook';
import {createFiles} from './services/files';
import {createGallery} from './services/gallery';
import {createImageResizer} from './services/imageResizer';
import {createKeychain} from './services/keychain';
import {createLifecycle} from './services/lifecycle';
import {createLocation} from './services/location';
import {createMapView} from './services/mapView';
import {createPermissions} from './services/permissions';
import {createPush} from './services/push';
import {createReverseGeocoder} from './services/reverseGeocoder';
import {createShare} from './services/share';
import {createStorage} from './services/storage';
import {createTransport} from './services/transport';

const {apiUrl, isFacebookConfigured, mapboxAccessToken} = createConfig();

/** @type {import('./services/types').Services} */
const services = {
    config: {apiUrl},
    CameraView,
    MapView: createMapView(mapboxAccessToken),
    SafeAreaProvider,
    connectivity: createConnectivity(),
    datePicker: createDatePicker(),
    device: createDevice(),
    facebook: createFacebook(isFacebookConfigured),
    files: createFiles(),
    gallery: createGallery(),
    imageResizer: createImageResizer(),
    keychain: createKeychain(),
    lifecycle: createLifecycle(),
    location: createLocation(),
    permissions: createPermissions(),
    push: createPush(),
    reverseGeocoder: createReverseGeocoder(),
    share: createShare(),
    storage: createStorage(),
    transport: createTransport()
};

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
