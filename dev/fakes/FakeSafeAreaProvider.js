import {useWindowDimensions} from 'react-native';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';

const NOTCH_INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const HOME_BUTTON_INSETS = {top: 20, right: 0, bottom: 0, left: 0};
const MIN_NOTCH_PHONE_HEIGHT = 700;

const FakeSafeAreaProvider = ({children}) => {
    const {width, height} = useWindowDimensions();
    const insets = height < MIN_NOTCH_PHONE_HEIGHT ? HOME_BUTTON_INSETS : NOTCH_INSETS;
    return (
        <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
            <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
    );
};

export default FakeSafeAreaProvider;
