import {Screen} from '../components';

const DumpListScreen = () => <Screen />;

export default DumpListScreen;
