import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings} from '../reducers';
import {LaunchScreen} from '../screens';
import {useTheme} from '../screens/components';
import ExpiredSessionRedirect from './ExpiredSessionRedirect';
import {navigationRef} from './navigationRef';
import RootNavigator from './RootNavigator';

const buildLinking = hasCompletedOnboarding => ({
    prefixes: ['greenpin://'],
    config: {
        // The screen that Back leads to from a linked dump.
        initialRouteName: hasCompletedOnboarding ? 'Tabs' : 'Onboarding',
        screens: {DumpDetail: 'dumps/:dumpId'}
    }
});

const buildNavigationTheme = ({colorScheme, colors}) => ({
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background, card: colors.surface}
});

const AppNavigation = () => {
    const theme = useTheme();
    const {hasCompletedOnboarding} = useSelector(selectSettings);
    const [isReady, setIsReady] = useState(false);
    const linking = useMemo(() => buildLinking(hasCompletedOnboarding), [hasCompletedOnboarding]);
    const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

    return (
        <NavigationContainer
            ref={navigationRef}
            linking={linking}
            theme={navigationTheme}
            documentTitle={{enabled: false}}
            fallback={<LaunchScreen />}
            onReady={() => setIsReady(true)}>
            <RootNavigator />
            {isReady && <ExpiredSessionRedirect />}
        </NavigationContainer>
    );
};

export default AppNavigation;
