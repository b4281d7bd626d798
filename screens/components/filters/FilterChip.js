import {StyleSheet, View} from 'react-native';
import {Touchable} from '../controls';
import {Icon} from '../graphics';
import {ControlSize, IconSize, Radius, Spacing, Tones, useTheme} from '../theme';
import {CaptionText} from '../typography';

const UNSELECTED = {color: 'textPrimary', background: 'surface', border: 'border'};

/** tone, a key of Tones, colours the glyph, and the whole chip while it is selected. */
const FilterChip = ({label, icon, trailingIcon, tone = 'success', isSelected, ...props}) => {
    const {colors} = useTheme();
    const {color, background, border = color} = isSelected ? Tones[tone] : UNSELECTED;
    return (
        <Touchable aria-label={label} style={styles.target} {...props}>
            <View
                style={[
                    styles.chip,
                    {backgroundColor: colors[background], borderColor: colors[border]}
                ]}>
                <Icon name={icon} size={IconSize.sm} color={Tones[tone].color} />
                <CaptionText weight="semiBold" color={color} style={styles.label}>
                    {label}
                </CaptionText>
                {trailingIcon && <Icon name={trailingIcon} size={IconSize.sm} color={color} />}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: {maxWidth: '100%', minHeight: ControlSize.touchTarget, paddingVertical: Spacing.xs},
    chip: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.xs,
        paddingHorizontal: Spacing.md,
        paddingVertical: Spacing.xs,
        borderWidth: ControlSize.border,
        borderRadius: Radius.sheet
    },
    label: {flexShrink: 1}
});

export default FilterChip;
