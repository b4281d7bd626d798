import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '../components';
import BadgesContent from './components/BadgesContent';

const BadgesScreen = () => {
    const {t} = useTranslation();
    return (
        <Screen header={<ScreenHeader title={t('badges.title')} />}>
            <BadgesContent />
        </Screen>
    );
};

export default BadgesScreen;
