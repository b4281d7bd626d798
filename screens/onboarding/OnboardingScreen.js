import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackButton} from '../../hooks';
import {MintBackground, Screen, Spacing} from '../components';
import IntroductionStep from './components/IntroductionStep';
import LocationStep from './components/LocationStep';

const OnboardingScreen = () => {
    const insets = useSafeAreaInsets();
    const [hasSeenIntroduction, setHasSeenIntroduction] = useState(false);
    useBackButton({isEnabled: hasSeenIntroduction, onPress: () => setHasSeenIntroduction(false)});
    return (
        <Screen style={{paddingTop: insets.top, paddingBottom: insets.bottom + Spacing.md}}>
            <MintBackground />
            {hasSeenIntroduction ? (
                <LocationStep />
            ) : (
                <IntroductionStep onFinish={() => setHasSeenIntroduction(true)} />
            )}
        </Screen>
    );
};

export default OnboardingScreen;
