import {useTranslation} from 'react-i18next';
import {ConfirmSheet, Divider, ListRow} from '../../components';
import {useAccountDeletion} from '../hooks/useAccountDeletion';
import {useSignOut} from '../hooks/useSignOut';
import DeleteAccountSheet from './DeleteAccountSheet';
import SettingsSection from './SettingsSection';

/** The sheets stay mounted when user becomes null, so that they can slide out. */
const AccountSection = ({user}) => {
    const {t} = useTranslation();
    const signOut = useSignOut(user);
    const deletion = useAccountDeletion(user);
    return (
        <>
            {user && (
                <SettingsSection title={t('settings.sections.account')}>
                    <ListRow
                        icon="log-out-outline"
                        label={t('settings.signOut.action')}
                        onPress={signOut.requestSignOut}
                    />
                    <Divider />
                    <ListRow
                        isDestructive
                        icon="trash-outline"
                        label={t('settings.deletion.action')}
                        onPress={deletion.requestDeletion}
                    />
                </SettingsSection>
            )}
            <ConfirmSheet
                visible={signOut.isConfirming}
                title={t('settings.signOut.title')}
                message={t('settings.signOut.unsent', {count: signOut.unsentCount})}
                confirmLabel={t('settings.signOut.confirm')}
                cancelLabel={t('settings.signOut.cancel')}
                onConfirm={signOut.confirmSignOut}
                onCancel={signOut.cancelSignOut}
            />
            <DeleteAccountSheet deletion={deletion} />
        </>
    );
};

export default AccountSection;
