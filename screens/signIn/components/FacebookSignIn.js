import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ApiError} from '../../../api/ApiError';
import {Button, CaptionText, Notice, RequestErrorNotice, Spacing} from '../../components';
import {useFacebookSignIn} from '../hooks/useFacebookSignIn';

const FacebookSignIn = ({disabled, onSignedIn}) => {
    const {t} = useTranslation();
    const {startSignIn, isPending, isCancelled, error} = useFacebookSignIn(onSignedIn);
    return (
        <View style={styles.container}>
            <CaptionText align="center">{t('signIn.or')}</CaptionText>
            {isCancelled && (
                <Notice icon="information-circle-outline" message={t('signIn.facebookCancelled')} />
            )}
            {error instanceof ApiError ? (
                <RequestErrorNotice error={error} onRetry={startSignIn} />
            ) : (
                error && <Notice tone="danger" message={t('errors.facebook_unavailable')} />
            )}
            <Button
                variant="facebook"
                icon="logo-facebook"
                label={t('signIn.facebook')}
                isBusy={isPending}
                disabled={disabled}
                onPress={startSignIn}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    container: {gap: Spacing.md, marginVertical: -Spacing.xs}
});

export default FacebookSignIn;
