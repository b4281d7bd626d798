import {Screen} from '../components';

const OnboardingScreen = () => <Screen />;

export default OnboardingScreen;
