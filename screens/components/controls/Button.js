import {StyleSheet} from 'react-native';
import {Icon, Spinner} from '../graphics';
import {ControlSize, Opacity, Radius, Spacing, useTheme} from '../theme';
import {BodyText} from '../typography';
import Touchable from './Touchable';

const VARIANTS = {
    primary: {color: 'onPrimary', background: 'primary', border: 'primary'},
    secondary: {color: 'primary', background: 'surface', border: 'primary'},
    danger: {color: 'surface', background: 'danger', border: 'danger'},
    facebook: {color: 'white', background: 'facebook', border: 'facebook'},
    text: {color: 'primary', background: 'transparent', border: 'transparent'}
};

const Button = ({label, icon, variant = 'primary', isBusy, disabled, style, ...props}) => {
    const {colors} = useTheme();
    const {color, background, border} = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[
                styles.button,
                {backgroundColor: colors[background], borderColor: colors[border]},
                variant === 'text' && styles.textButton,
                disabled && styles.disabled,
                style
            ]}
            {...props}>
            {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
            <BodyText weight="semiBold" color={color} align="center" style={styles.label}>
                {label}
            </BodyText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: ControlSize.button,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.sm,
        paddingHorizontal: Spacing.xl,
        paddingVertical: Spacing.sm,
        borderRadius: Radius.pill,
        borderWidth: ControlSize.border
    },
    textButton: {minHeight: ControlSize.touchTarget, paddingHorizontal: Spacing.sm},
    disabled: {opacity: Opacity.disabled},
    label: {flexShrink: 1}
});

export default Button;
