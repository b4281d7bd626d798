import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSpring,
    withTiming
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {BADGE_STYLES, BadgeArt, Rays} from '../../components';

const SHEET_SLIDE_DURATION_MS = 200;
const RAYS_DURATION_MS = 1_200;
const RAYS_SCALE = 1.8;

/** Springs in over turning rays. Under reduced motion, Reanimated jumps to the final values. */
const AnimatedBadge = ({code, size}) => {
    const badgeScale = useSharedValue(0);
    const raysProgress = useSharedValue(0);
    const badgeStyle = useAnimatedStyle(() => ({transform: [{scale: badgeScale.get()}]}));
    const raysStyle = useAnimatedStyle(() => ({
        opacity: raysProgress.get(),
        transform: [{rotate: `${raysProgress.get() * 90}deg`}]
    }));
    const raysSize = size * RAYS_SCALE;

    useEffect(() => {
        const spring = withSpring(1, {duration: 600, dampingRatio: 0.45});
        badgeScale.set(withDelay(SHEET_SLIDE_DURATION_MS, spring));
        raysProgress.set(withTiming(1, {duration: RAYS_DURATION_MS}));
    }, [badgeScale, raysProgress]);

    return (
        <View aria-hidden style={[styles.container, {width: raysSize, height: raysSize}]}>
            <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
                <Svg width={raysSize} height={raysSize} viewBox="-100 -100 200 200">
                    <Rays color={BADGE_STYLES[code].light} />
                </Svg>
            </Animated.View>
            <Animated.View style={badgeStyle}>
                <BadgeArt code={code} size={size} />
            </Animated.View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: {alignItems: 'center', justifyContent: 'center'}
});

export default AnimatedBadge;
