import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../hooks';
import {BodyText, Pin, Spacing, TitleText} from '../../components';

const SignInHeading = ({step, reason, email}) => {
    const {t} = useTranslation();
    const title = t(`signIn.steps.${step}.title`);
    useAnnouncement(title);
    return (
        <View style={styles.heading}>
            <Pin status="cleaned" width={56} />
            <TitleText align="center">{title}</TitleText>
            <BodyText color="textSecondary" align="center" style={styles.message}>
                {step === 'signIn' && reason
                    ? t(`signIn.reasons.${reason}`)
                    : t(`signIn.steps.${step}.message`, {email})}
            </BodyText>
        </View>
    );
};

const styles = StyleSheet.create({
    heading: {alignItems: 'center', gap: Spacing.sm, marginBottom: Spacing.xs},
    message: {alignSelf: 'stretch', paddingHorizontal: Spacing.xl}
});

export default SignInHeading;
