import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../hooks';
import {Icon} from '../graphics';
import {IconSize, Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';

/** A labelled part of a form. accessory is shown at the end of the label's row. */
const Field = ({label, accessory, hint, error, style, children, ...viewProps}) => {
    useAnnouncement(error);
    return (
        <View style={[styles.field, style]} {...viewProps}>
            <View style={styles.labelRow}>
                <BodyText weight="semiBold">{label}</BodyText>
                {accessory}
            </View>
            {children}
            {error ? (
                <View style={styles.errorRow}>
                    <Icon name="alert-circle" size={IconSize.sm} color="danger" />
                    <CaptionText role="alert" weight="semiBold" color="danger" style={styles.error}>
                        {error}
                    </CaptionText>
                </View>
            ) : (
                hint && <CaptionText>{hint}</CaptionText>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    field: {gap: Spacing.sm},
    labelRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: Spacing.xs
    },
    errorRow: {flexDirection: 'row', alignItems: 'center', gap: Spacing.xs},
    error: {flex: 1}
});

export default Field;
