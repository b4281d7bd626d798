import {StyleSheet, View} from 'react-native';
import {Radius, useTheme} from '../theme';

/** Decorative: the text beside it must give the numbers. fraction is 0-1. */
const ProgressBar = ({fraction, color = 'primary', trackColor = 'border', style}) => {
    const {colors} = useTheme();
    return (
        <View aria-hidden style={[styles.track, {backgroundColor: colors[trackColor]}, style]}>
            <View style={{width: `${fraction * 100}%`, backgroundColor: colors[color]}} />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        height: 6,
        borderRadius: Radius.pill,
        overflow: 'hidden'
    }
});

export default ProgressBar;
