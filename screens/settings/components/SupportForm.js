import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
    BodyText,
    Button,
    ControlSize,
    EmailField,
    IconCircle,
    RequestErrorNotice,
    ScrollLayout,
    Spacing,
    TextField
} from '../../components';

const SupportForm = ({form}) => {
    const {t} = useTranslation();
    const footer = (
        <>
            <RequestErrorNotice error={form.error} onRetry={form.submitForm} />
            <Button
                icon="paper-plane-outline"
                label={t('settings.support.send')}
                isBusy={form.isPending}
                onPress={form.submitForm}
            />
        </>
    );
    return (
        <ScrollLayout footer={footer}>
            <View style={styles.introduction}>
                <IconCircle icon="chatbubble-ellipses-outline" size={ControlSize.touchTarget} />
                <BodyText color="textSecondary" style={styles.introductionText}>
                    {t('settings.support.introduction')}
                </BodyText>
            </View>
            <TextField
                {...form.getFieldProps('message')}
                label={t('settings.support.message')}
                placeholder={t('settings.support.messagePlaceholder')}
                multiline
                returnKeyType="default"
                submitBehavior="newline"
            />
            <EmailField
                {...form.getFieldProps('email')}
                label={t('settings.support.email')}
                hint={t('settings.support.emailHint')}
            />
        </ScrollLayout>
    );
};

const styles = StyleSheet.create({
    introduction: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md},
    introductionText: {flex: 1}
});

export default SupportForm;
