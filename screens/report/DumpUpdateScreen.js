import {Screen} from '../components';

const DumpUpdateScreen = () => <Screen />;

export default DumpUpdateScreen;
