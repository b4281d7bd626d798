import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Shadow} from '../../components';

const ReportButton = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            icon="add"
            label={t('map.report')}
            onPress={() => navigation.navigate('Report')}
            style={styles.button}
        />
    );
};

const styles = StyleSheet.create({
    button: {alignSelf: 'flex-end', boxShadow: Shadow.floating}
});

export default ReportButton;
