import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';
import {selectSettings} from '../reducers';
import {
    CameraScreen,
    CountryPickerScreen,
    DumpDetailScreen,
    DumpUpdateScreen,
    ExportScreen,
    OnboardingScreen,
    PhotoViewerScreen,
    PinPickerScreen,
    PrivacyScreen,
    ReportScreen,
    SignInScreen,
    SupportScreen
} from '../screens';
import ScreenOverlays from './ScreenOverlays';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const renderScreenLayout = props => <ScreenOverlays {...props} />;

const RootNavigator = () => {
    const {hasCompletedOnboarding} = useSelector(selectSettings);
    return (
        <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false}}>
            {hasCompletedOnboarding ? (
                <Stack.Screen name="Tabs" component={TabNavigator} />
            ) : (
                <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
            <Stack.Screen name="DumpDetail" component={DumpDetailScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
            {/* The swipe that dismisses an iOS page sheet would compete with map and photo drags. */}
            <Stack.Group screenOptions={{presentation: 'fullScreenModal'}}>
                <Stack.Screen name="Report" component={ReportScreen} />
                <Stack.Screen name="DumpUpdate" component={DumpUpdateScreen} />
                <Stack.Screen name="Camera" component={CameraScreen} />
                <Stack.Screen name="PinPicker" component={PinPickerScreen} />
                <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
                <Stack.Screen name="CountryPicker" component={CountryPickerScreen} />
                <Stack.Screen name="SignIn" component={SignInScreen} />
                <Stack.Screen name="Privacy" component={PrivacyScreen} />
            </Stack.Group>
        </Stack.Navigator>
    );
};

export default RootNavigator;
