import {StyleSheet, View} from 'react-native';
import {Icon} from '../graphics';
import {IconSize, Radius, Spacing, Tones, useTheme} from '../theme';
import {LabelText} from '../typography';

/** A short, non-interactive label. tone is a key of Tones. */
const Pill = ({label, icon, tone = 'neutral', style}) => {
    const {colors} = useTheme();
    const {color, background} = Tones[tone];
    return (
        <View style={[styles.pill, {backgroundColor: colors[background]}, style]}>
            {icon && <Icon name={icon} size={IconSize.xs} color={color} />}
            <LabelText color={color} style={styles.label}>
                {label}
            </LabelText>
        </View>
    );
};

const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.xs,
        paddingHorizontal: Spacing.sm,
        paddingVertical: Spacing.xs,
        borderRadius: Radius.card
    },
    label: {flexShrink: 1}
});

export default Pill;
