import {Screen} from '../components';

const SettingsScreen = () => <Screen />;

export default SettingsScreen;
