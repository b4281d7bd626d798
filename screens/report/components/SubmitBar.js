import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../../hooks';
import {Button, CaptionText, ControlSize, Notice, Spacing, Touchable} from '../../components';

const SubmitBar = ({form}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    return (
        <>
            {form.hasSaveFailed && <Notice tone="danger" message={t('report.saveFailed')} />}
            {form.needsSignIn && (
                <Notice
                    icon="person-outline"
                    message={t('report.signInToClean')}
                    action={{label: t('report.signIn'), onPress: form.openSignIn}}
                />
            )}
            <View style={!isLargeText && styles.row}>
                <Touchable
                    role="link"
                    onPress={() => navigation.navigate('Privacy')}
                    style={[styles.link, !isLargeText && styles.inlineLink]}>
                    <CaptionText
                        weight="semiBold"
                        color="primary"
                        align="center"
                        style={styles.linkText}>
                        {t('report.privacy')}
                    </CaptionText>
                </Touchable>
                <Button
                    label={t('report.submit')}
                    isBusy={form.isBusy}
                    onPress={form.submitForm}
                    style={styles.button}
                />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.lg},
    link: {minHeight: ControlSize.touchTarget, justifyContent: 'center'},
    inlineLink: {maxWidth: '42%'},
    linkText: {textDecorationLine: 'underline'},
    button: {flexGrow: 1, flexShrink: 1}
});

export default SubmitBar;
