import {Screen} from '../components';

const ActivityScreen = () => <Screen />;

export default ActivityScreen;
