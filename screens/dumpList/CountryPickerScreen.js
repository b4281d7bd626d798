import {Screen} from '../components';

const CountryPickerScreen = () => <Screen />;

export default CountryPickerScreen;
