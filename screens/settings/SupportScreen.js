import {Screen} from '../components';

const SupportScreen = () => <Screen />;

export default SupportScreen;
