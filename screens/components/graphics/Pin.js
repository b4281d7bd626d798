import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {PIN_OUTLINE, STATUS_ICONS, useTheme} from '../theme';
import Icon from './Icon';

const STATUS_COLORS = {reported: 'pinReported', cleaned: 'pinCleaned'};

export const PIN_ASPECT_RATIO = 40 / 51;

/** A decorative map pin whose tip is at its bottom centre. A cleaned pin is Greenpin's logo. */
export const Pin = ({status, width, style}) => {
    const {colors} = useTheme();
    return (
        <View aria-hidden style={[{width}, style]}>
            <Svg width={width} height={width / PIN_ASPECT_RATIO} viewBox="0 0 40 51">
                <Path
                    d={PIN_OUTLINE}
                    fill={colors[STATUS_COLORS[status]]}
                    stroke={colors.white}
                    strokeWidth={2.5}
                    strokeLinejoin="round"
                />
            </Svg>
            <View style={[styles.glyph, {width, height: width}]}>
                <Icon name={STATUS_ICONS[status]} size={width / 2} color="white" />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    glyph: {position: 'absolute', alignItems: 'center', justifyContent: 'center'}
});
