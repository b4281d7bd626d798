import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The height that the home bar covers. It is 0 inside a tab, where the tab bar takes it. */
export const useBottomInset = () => {
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    return isAboveTabBar ? 0 : insets.bottom;
};
