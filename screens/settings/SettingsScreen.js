import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServices} from '../../hooks';
import {selectUser} from '../../reducers';
import {
    CaptionText,
    Divider,
    ListRow,
    Screen,
    ScreenHeader,
    ScrollLayout,
    SignInCard
} from '../components';
import AccountSection from './components/AccountSection';
import PreferencesSection from './components/PreferencesSection';
import ProfileCard from './components/ProfileCard';
import SettingsSection from './components/SettingsSection';

const SettingsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const {device} = useServices();
    const user = useSelector(selectUser);

    return (
        <Screen header={<ScreenHeader title={t('settings.title')} />}>
            <ScrollLayout>
                {user ? (
                    <ProfileCard user={user} />
                ) : (
                    <SignInCard
                        icon="material:incognito"
                        title={t('settings.signedOut.title')}
                        message={t('settings.signedOut.message')}
                    />
                )}
                <PreferencesSection />
                <SettingsSection title={t('settings.sections.help')}>
                    <ListRow
                        icon="chatbubble-ellipses-outline"
                        label={t('settings.support.title')}
                        onPress={() => navigation.navigate('Support')}
                    />
                    <Divider />
                    <ListRow
                        icon="shield-checkmark-outline"
                        label={t('privacy.title')}
                        onPress={() => navigation.navigate('Privacy')}
                    />
                </SettingsSection>
                <AccountSection user={user} />
                <CaptionText align="center">
                    {t('settings.version', {version: device.appVersion})}
                </CaptionText>
            </ScrollLayout>
        </Screen>
    );
};

export default SettingsScreen;
