import {View} from 'react-native';
import {ControlSize, createThemedStyles, Radius, Shadow, Spacing} from '../theme';
import {CaptionText} from '../typography';
import Touchable from './Touchable';

/** @param {{label: string, options: {value: string, label: string}[]}} props */
const SegmentedControl = ({label, options, value, onChange, style}) => {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}>
                        <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                            <CaptionText
                                weight="semiBold"
                                align="center"
                                color={isSelected ? 'onPrimary' : 'textPrimary'}>
                                {option.label}
                            </CaptionText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    track: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        backgroundColor: colors.surface,
        borderRadius: Radius.sheet,
        boxShadow: Shadow.card
    },
    segment: {flexGrow: 1, minHeight: ControlSize.touchTarget, padding: Spacing.xs},
    thumb: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: Spacing.sm,
        borderRadius: Radius.sheet,
        overflow: 'hidden'
    },
    selectedThumb: {backgroundColor: colors.primary}
}));

export default SegmentedControl;
