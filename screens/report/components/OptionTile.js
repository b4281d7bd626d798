import {View} from 'react-native';
import {useIsLargeText} from '../../../hooks';
import {
    ControlSize,
    createThemedStyles,
    Icon,
    LabelText,
    Radius,
    Spacing,
    Tones,
    Touchable,
    useTheme
} from '../../components';

export const OptionGrid = props => {
    const styles = useStyles();
    return <View style={styles.grid} {...props} />;
};

/** A choice in an OptionGrid, with children as its picture. Under large text it is a full row. */
export const OptionTile = ({
    role,
    label,
    tone = 'success',
    isSelected,
    columnCount,
    onPress,
    children
}) => {
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const {colors} = useTheme();
    const {color, background} = Tones[tone];
    // With the gaps, one more tile does not fit; flexGrow then shares the remainder equally.
    const flexBasis = `${100 / (columnCount + 1)}%`;
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[
                styles.tile,
                isLargeText ? styles.row : {flexBasis},
                isSelected && {backgroundColor: colors[background], borderColor: colors[color]}
            ]}>
            {children}
            <LabelText
                color={isSelected ? color : 'textPrimary'}
                style={isLargeText ? styles.rowLabel : styles.tileLabel}>
                {label}
            </LabelText>
            {isSelected && (
                <Icon
                    name="checkmark-circle"
                    color={color}
                    style={!isLargeText && styles.cornerMark}
                />
            )}
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm},
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: Spacing.xs,
        paddingHorizontal: Spacing.xxs,
        paddingVertical: Spacing.sm,
        backgroundColor: colors.surface,
        borderWidth: ControlSize.border,
        borderColor: colors.border,
        borderRadius: Radius.field
    },
    row: {flexBasis: '100%', flexDirection: 'row', gap: Spacing.md, paddingHorizontal: Spacing.md},
    tileLabel: {maxWidth: '100%', textAlign: 'center'},
    rowLabel: {flex: 1},
    cornerMark: {position: 'absolute', top: Spacing.xs, right: Spacing.xs}
}));
