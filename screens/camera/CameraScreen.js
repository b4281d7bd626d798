import {Screen} from '../components';

const CameraScreen = () => <Screen />;

export default CameraScreen;
