import {useTranslation} from 'react-i18next';
import TextField from './TextField';

const DisplayNameField = props => {
    const {t} = useTranslation();
    return (
        <TextField
            label={t('signIn.name')}
            hint={t('signIn.nameHint')}
            icon="person-outline"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            {...props}
        />
    );
};

export default DisplayNameField;
