import {StyleSheet, View} from 'react-native';
import {Icon} from '../graphics';
import {ControlSize, IconSize, Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';
import Touchable from './Touchable';

/** A pressable row of a card or a menu. trailing replaces the chevron. */
const ListRow = ({icon, label, description, value, trailing, isDestructive, style, ...props}) => (
    <Touchable style={[styles.row, style]} {...props}>
        {icon && (
            <Icon name={icon} size={IconSize.lg} color={isDestructive ? 'danger' : 'primary'} />
        )}
        <View style={styles.texts}>
            <View style={styles.labelRow}>
                <BodyText color={isDestructive ? 'danger' : 'textPrimary'}>{label}</BodyText>
                {value && <CaptionText>{value}</CaptionText>}
            </View>
            {description && <CaptionText>{description}</CaptionText>}
        </View>
        {trailing ?? <Icon name="chevron-forward" color="textSecondary" />}
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        minHeight: ControlSize.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.md,
        padding: Spacing.md
    },
    texts: {flex: 1, gap: Spacing.xxs},
    labelRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: Spacing.sm
    }
});

export default ListRow;
