import {Screen} from '../components';

const PinPickerScreen = () => <Screen />;

export default PinPickerScreen;
