import {useTranslation} from 'react-i18next';
import {
    BodyText,
    Button,
    CaptionText,
    Notice,
    Screen,
    ScreenHeader,
    ScrollLayout
} from '../components';
import PrivacySection from './components/PrivacySection';

// The server's public page has the same sections, in server/greenpin/pages/translations/.
const SECTION_ICONS = {
    public: 'earth-outline',
    private: 'lock-closed-outline',
    anonymous: 'material:incognito',
    location: 'location-outline',
    rules: 'shield-checkmark-outline',
    flags: 'flag-outline',
    deletion: 'trash-outline',
    contact: 'mail-outline'
};

const PrivacyScreen = ({navigation}) => {
    const {t} = useTranslation();
    return (
        <Screen header={<ScreenHeader title={t('privacy.title')} onClose={navigation.goBack} />}>
            <ScrollLayout>
                <BodyText>{t('privacy.introduction')}</BodyText>
                <Notice icon="information-circle-outline" message={t('privacy.disclaimer')} />
                {Object.entries(SECTION_ICONS).map(([name, icon]) => (
                    <PrivacySection
                        key={name}
                        icon={icon}
                        title={t(`privacy.sections.${name}.title`)}
                        statements={t(`privacy.sections.${name}.statements`, {returnObjects: true})}
                    />
                ))}
                <Button
                    variant="secondary"
                    icon="chatbubble-ellipses-outline"
                    label={t('settings.support.title')}
                    onPress={() => navigation.navigate('Support')}
                />
                <CaptionText align="center">{t('privacy.borderCredit')}</CaptionText>
            </ScrollLayout>
        </Screen>
    );
};

export default PrivacyScreen;
