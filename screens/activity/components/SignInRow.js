import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../components';

// SignInCard is taller, and on a small phone would push the first Retry out of view.
const SignInRow = () => {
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

export default SignInRow;
