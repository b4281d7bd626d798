import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {Icon} from '../graphics';
import {
    ControlSize,
    createThemedStyles,
    Fonts,
    Radius,
    Spacing,
    TextSizes,
    useTheme
} from '../theme';
import Field from './Field';

/** A Field around a TextInput, which receives the other props. trailing is shown inside the box. */
const TextField = ({label, accessory, hint, error, icon, trailing, onLayout, ...inputProps}) => {
    const styles = useStyles();
    const {colors} = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <Field label={label} accessory={accessory} hint={hint} error={error} onLayout={onLayout}>
            <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
                {icon && <Icon name={icon} color="textSecondary" style={styles.icon} />}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.textSecondary}
                    cursorColor={colors.primary}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    style={[styles.input, inputProps.multiline && styles.multilineInput]}
                    {...inputProps}
                />
                {trailing}
            </View>
        </Field>
    );
};

const useStyles = createThemedStyles(colors => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        backgroundColor: colors.surface,
        borderWidth: ControlSize.border,
        borderColor: colors.border,
        borderRadius: Radius.field
    },
    focused: {borderColor: colors.primary},
    invalid: {borderColor: colors.danger},
    icon: {marginLeft: Spacing.md},
    input: {
        ...Fonts.medium,
        flex: 1,
        minWidth: 0,
        minHeight: ControlSize.touchTarget,
        padding: Spacing.md,
        fontSize: TextSizes.body.fontSize,
        color: colors.textPrimary
    },
    multilineInput: {minHeight: 104, textAlignVertical: 'top'}
}));

export default TextField;
