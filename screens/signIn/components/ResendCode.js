import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {requestResetCode} from '../../../api/auth';
import {useApiClient} from '../../../api/client';
import {useRequest} from '../../../hooks';
import {showToast} from '../../../reducers';
import {Button, CaptionText, RequestErrorNotice, Spacing} from '../../components';

const ResendCode = ({email}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const client = useApiClient();
    const request = useRequest({
        sendRequest: () => requestResetCode(client, {email}),
        onSuccess: () => {
            // The keyboard would cover the toast.
            Keyboard.dismiss();
            dispatch(showToast({title: t('signIn.resent'), message: t('signIn.resentHint')}));
        }
    });
    return (
        <View style={styles.container}>
            <CaptionText align="center">{t('signIn.resendHint')}</CaptionText>
            <Button
                variant="text"
                label={t('signIn.resend')}
                isBusy={request.isPending}
                onPress={request.send}
            />
            <RequestErrorNotice error={request.error} onRetry={request.send} />
        </View>
    );
};

const styles = StyleSheet.create({
    container: {gap: Spacing.xs}
});

export default ResendCode;
