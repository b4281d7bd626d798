import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../components';

const EmptyActivity = ({isSignedIn}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <EmptyState
            icon="material:map-marker-plus"
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
            action={{
                icon: 'add',
                label: t('activity.empty.report'),
                onPress: () => navigation.navigate('Report')
            }}>
            {!isSignedIn && (
                <Button
                    variant="text"
                    label={t('activity.signIn')}
                    onPress={() => navigation.navigate('SignIn')}
                />
            )}
        </EmptyState>
    );
};

export default EmptyActivity;
