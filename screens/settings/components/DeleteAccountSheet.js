import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../../hooks';
import {BodyText, ConfirmSheet, IconCircle, Spacing} from '../../components';

const CONSEQUENCES = [
    {key: 'settings.deletion.erased', icon: 'trash-outline', tone: 'danger'},
    {key: 'settings.deletion.kept', icon: 'images-outline', tone: 'success'},
    {key: 'settings.deletion.unsent', icon: 'time-outline', tone: 'warning'}
];

/** deletion is the result of useAccountDeletion. */
const DeleteAccountSheet = ({deletion}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    return (
        <ConfirmSheet
            visible={deletion.isConfirming}
            title={t('settings.deletion.title')}
            message={t('settings.deletion.message')}
            confirmLabel={t('settings.deletion.confirm')}
            isBusy={deletion.isPending}
            error={deletion.error && formatError(deletion.error.code)}
            onConfirm={deletion.confirmDeletion}
            onCancel={deletion.cancelDeletion}>
            <View style={styles.list}>
                {CONSEQUENCES.map(({key, icon, tone}) => (
                    <View key={key} style={styles.row}>
                        <IconCircle icon={icon} tone={tone} />
                        <BodyText style={styles.text}>{t(key)}</BodyText>
                    </View>
                ))}
            </View>
        </ConfirmSheet>
    );
};

const styles = StyleSheet.create({
    list: {gap: Spacing.md, marginBottom: Spacing.sm},
    row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md},
    text: {flex: 1}
});

export default DeleteAccountSheet;
