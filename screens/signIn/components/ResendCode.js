import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {requestResetCode} from '../../../api/auth';
import {useApiClient} from '../../../api/client';
import {useRequest} from '../../../hooks/useRequest';
import {Button, CaptionText, Notice, Spacing} from '../../components';
import RequestErrorNotice from '../../components/RequestErrorNotice';

const ResendCode = ({email}) => {
    const {t} = useTranslation();
    const client = useApiClient();
    const request = useRequest({sendRequest: () => requestResetCode(client, {email})});
    return (
        <View style={styles.container}>
            <CaptionText align="center">{t('signIn.resendHint')}</CaptionText>
            <Button
                variant="text"
                label={t('signIn.resend')}
                isBusy={request.isPending}
                onPress={() => request.send()}
            />
            {request.isSuccess && (
                <Notice tone="neutral" icon="mail-unread-outline" message={t('signIn.resent')} />
            )}
            <RequestErrorNotice error={request.error} onRetry={request.send} />
        </View>
    );
};

const styles = StyleSheet.create({
    container: {gap: Spacing.xs}
});

export default ResendCode;
