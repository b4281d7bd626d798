import {Screen} from '../components';

const PrivacyScreen = () => <Screen />;

export default PrivacyScreen;
