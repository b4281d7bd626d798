import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Stop} from 'react-native-svg';
import {BADGE_STYLES, useTheme} from '../theme';
import Icon from './Icon';

const HEXAGON =
    'M43 4Q50 0 57 4L86 21Q93 25 93 33V67Q93 75 86 79L57 96Q50 100 43 96L14 79Q7 75 7 67V33Q7 25 14 21Z';
const GLOSS = 'M43 4Q50 0 57 4L86 21Q90 23 92 27Q40 32 7 67V33Q7 25 14 21Z';
const SPARKLE = 'M23 7Q24 17 33 18Q24 19 23 29Q22 19 13 18Q22 17 23 7Z';
const FACE_TRANSFORM = 'translate(10 10) scale(0.8)';
// 48 periods equal the perimeter of HEXAGON, so that the dots show no seam.
const DOT_PATTERN = [0.1, 5.95];
const GLYPH_SCALE = 0.42;

const EarnedShape = ({code}) => {
    const {colors} = useTheme();
    const rimId = useId();
    const faceId = useId();
    const {light, base, dark} = BADGE_STYLES[code];
    return (
        <>
            <Defs>
                <LinearGradient id={rimId} x1="0.2" y1="0" x2="0.8" y2="1">
                    <Stop offset="0" stopColor={light} />
                    <Stop offset="0.5" stopColor={base} />
                    <Stop offset="1" stopColor={dark} />
                </LinearGradient>
                <LinearGradient id={faceId} x1="0.2" y1="0" x2="0.8" y2="1">
                    <Stop offset="0" stopColor={dark} />
                    <Stop offset="1" stopColor={base} />
                </LinearGradient>
            </Defs>
            <Path d={HEXAGON} fill={`url(#${rimId})`} />
            <G transform={FACE_TRANSFORM}>
                <Path d={HEXAGON} fill={`url(#${faceId})`} />
                <Path d={GLOSS} fill={light} opacity={0.3} />
                <Path
                    d={HEXAGON}
                    fill="none"
                    stroke={colors.white}
                    strokeOpacity={0.75}
                    strokeWidth={2.2}
                />
            </G>
            <Path d={SPARKLE} fill={colors.white} transform="translate(6 9) scale(0.8)" />
        </>
    );
};

const LockedShape = () => {
    const {colors} = useTheme();
    return (
        <>
            <Path
                d={HEXAGON}
                fill="none"
                stroke={colors.controlBorder}
                strokeWidth={2.6}
                strokeLinecap="round"
                strokeDasharray={DOT_PATTERN}
            />
            <Path d={HEXAGON} fill={colors.surfaceMuted} transform={FACE_TRANSFORM} />
        </>
    );
};

/** A decorative picture of the badge with the given code. */
const BadgeArt = ({code, size, isLocked}) => (
    <View aria-hidden style={{width: size, height: size}}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
            {isLocked ? <LockedShape /> : <EarnedShape code={code} />}
        </Svg>
        <View style={[StyleSheet.absoluteFill, styles.glyph]}>
            <Icon
                name={BADGE_STYLES[code].icon}
                size={size * GLYPH_SCALE}
                color={isLocked ? 'controlBorder' : 'white'}
            />
        </View>
    </View>
);

const styles = StyleSheet.create({
    glyph: {alignItems: 'center', justifyContent: 'center'}
});

export default BadgeArt;
