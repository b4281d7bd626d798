import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../components';

const SignInCard = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <Card>
            <ListRow
                icon="person-circle-outline"
                label={t('activity.signedOut.title')}
                description={t('activity.signedOut.message')}
                onPress={() => navigation.navigate('SignIn')}
            />
        </Card>
    );
};

export default SignInCard;
