import {Screen} from '../components';

const SignInScreen = () => <Screen />;

export default SignInScreen;
