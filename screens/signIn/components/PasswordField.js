import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, TextField} from '../../components';

/** isNew makes password managers suggest a password instead of filling in the stored one. */
const PasswordField = ({isNew, ...props}) => {
    const {t} = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    return (
        <TextField
            icon="lock-closed-outline"
            hint={isNew ? t('signIn.passwordHint') : undefined}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            secureTextEntry={!isVisible}
            trailing={
                <IconButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={isVisible ? t('signIn.hidePassword') : t('signIn.showPassword')}
                    color="textSecondary"
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...props}
        />
    );
};

export default PasswordField;
