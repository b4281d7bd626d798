import {View} from 'react-native';
import {Icon} from '../graphics';
import {ControlSize, createThemedStyles, Radius, Spacing} from '../theme';
import {BodyText, LabelText} from '../typography';
import Touchable from './Touchable';

/** Shows a labelled value, and opens the picker that changes it. */
const PickerButton = ({icon, label, value, trailingIcon, isExpanded, style, ...props}) => {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={`${label}, ${value}`}
            aria-expanded={isExpanded}
            style={[styles.box, isExpanded && styles.expanded, style]}
            {...props}>
            <Icon name={icon} color="primary" />
            <View style={styles.texts}>
                <LabelText weight="medium" color="textSecondary">
                    {label}
                </LabelText>
                <BodyText>{value}</BodyText>
            </View>
            {trailingIcon && <Icon name={trailingIcon} color="textSecondary" />}
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    box: {
        minHeight: ControlSize.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.md,
        paddingHorizontal: Spacing.md,
        paddingVertical: Spacing.xs,
        backgroundColor: colors.surface,
        borderWidth: ControlSize.border,
        borderColor: colors.border,
        borderRadius: Radius.field
    },
    expanded: {borderColor: colors.primary},
    texts: {flex: 1}
}));

export default PickerButton;
