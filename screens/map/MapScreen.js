import {Screen} from '../components';

const MapScreen = () => <Screen />;

export default MapScreen;
