import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../components';

const FormHeader = ({kind}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return <ScreenHeader title={t(`report.title.${kind}`)} onClose={navigation.goBack} />;
};

export default FormHeader;
