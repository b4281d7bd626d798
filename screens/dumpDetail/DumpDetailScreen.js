import {Screen} from '../components';

const DumpDetailScreen = () => <Screen />;

export default DumpDetailScreen;
