import {useTranslation} from 'react-i18next';
import {useAnnouncement, useDiscardGuard} from '../../hooks';
import {DiscardSheet, EmptyState, Screen, ScreenHeader} from '../components';
import SupportForm from './components/SupportForm';
import {useSupportForm} from './hooks/useSupportForm';

const SupportScreen = ({navigation}) => {
    const {t} = useTranslation();
    const form = useSupportForm();
    const guard = useDiscardGuard(form.isDirty && !form.isSuccess);
    useAnnouncement(form.isSuccess && t('settings.support.sentTitle'));

    return (
        <Screen
            header={
                <ScreenHeader title={t('settings.support.title')} onBack={navigation.goBack} />
            }>
            {form.isSuccess ? (
                <EmptyState
                    icon="paper-plane-outline"
                    title={t('settings.support.sentTitle')}
                    message={t('settings.support.sentMessage')}
                    action={{label: t('common.done'), onPress: () => navigation.goBack()}}
                />
            ) : (
                <SupportForm form={form} />
            )}
            <DiscardSheet guard={guard} />
        </Screen>
    );
};

export default SupportScreen;
