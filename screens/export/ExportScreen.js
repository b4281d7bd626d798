import {Screen} from '../components';

const ExportScreen = () => <Screen />;

export default ExportScreen;
