import {Screen} from '../components';

const ReportScreen = () => <Screen />;

export default ReportScreen;
