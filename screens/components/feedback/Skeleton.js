import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming
} from 'react-native-reanimated';
import {Radius, useTheme} from '../theme';

const MIN_OPACITY = 0.55;
const PULSE_DURATION_MS = 800;
const REPEAT_FOREVER = -1;

/** One grey shape inside a Skeleton. */
export const SkeletonBlock = ({width, height = 14, radius = Radius.small, style}) => {
    const {colors} = useTheme();
    return (
        <View
            style={[{width, height, borderRadius: radius, backgroundColor: colors.border}, style]}
        />
    );
};

/** A pulsing placeholder for content that is loading. */
export const Skeleton = ({style, children}) => {
    const {t} = useTranslation();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

    useEffect(() => {
        opacity.set(
            withRepeat(withTiming(MIN_OPACITY, {duration: PULSE_DURATION_MS}), REPEAT_FOREVER, true)
        );
    }, [opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={[pulseStyle, style]}>
            {children}
        </Animated.View>
    );
};
