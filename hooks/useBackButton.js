import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While isEnabled, Android's back button calls onPress instead of leaving the screen. */
export const useBackButton = ({isEnabled, onPress}) => {
    const isActive = useIsFocused() && isEnabled;
    const handlePress = useEffectEvent(onPress);

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handlePress();
            return true;
        });
        return () => subscription.remove();
    }, [isActive]);
};
