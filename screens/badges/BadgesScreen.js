import {Screen} from '../components';

const BadgesScreen = () => <Screen />;

export default BadgesScreen;
