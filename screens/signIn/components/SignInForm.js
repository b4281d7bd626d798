import {useTranslation} from 'react-i18next';
import {
    Button,
    Card,
    createThemedStyles,
    DisplayNameField,
    EmailField,
    RequestErrorNotice,
    SegmentedControl,
    Spacing,
    TextField
} from '../../components';
import PasswordField from './PasswordField';

const SELECTABLE_STEPS = ['signIn', 'signUp'];

const SignInForm = ({form, step, onChangeStep}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            {SELECTABLE_STEPS.includes(step) && (
                <SegmentedControl
                    label={t('signIn.stepLabel')}
                    options={SELECTABLE_STEPS.map(value => ({
                        value,
                        label: t(`signIn.steps.${value}.submit`)
                    }))}
                    value={step}
                    onChange={onChangeStep}
                    style={styles.stepControl}
                />
            )}
            {step === 'signUp' && <DisplayNameField {...form.getFieldProps('displayName')} />}
            {step !== 'confirmReset' && (
                <EmailField
                    label={t('signIn.email')}
                    // iOS pairs a stored password only with a field of this content type.
                    textContentType="username"
                    {...form.getFieldProps('email')}
                />
            )}
            {step === 'confirmReset' && (
                <TextField
                    label={t('signIn.code')}
                    icon="keypad-outline"
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    {...form.getFieldProps('code')}
                />
            )}
            {step !== 'requestReset' && (
                <PasswordField
                    label={step === 'confirmReset' ? t('signIn.newPassword') : t('signIn.password')}
                    isNew={step !== 'signIn'}
                    {...form.getFieldProps('password')}
                />
            )}
            {step === 'signIn' && (
                <Button
                    variant="text"
                    label={t('signIn.forgotPassword')}
                    onPress={() => onChangeStep('requestReset')}
                    style={styles.forgotButton}
                />
            )}
            <RequestErrorNotice error={form.error} onRetry={form.submitForm} />
            <Button
                label={t(`signIn.steps.${step}.submit`)}
                isBusy={form.isPending}
                onPress={form.submitForm}
            />
        </Card>
    );
};

const useStyles = createThemedStyles(colors => ({
    card: {gap: Spacing.lg, padding: Spacing.lg},
    stepControl: {backgroundColor: colors.background, boxShadow: 'none'},
    forgotButton: {alignSelf: 'flex-end', marginVertical: -Spacing.md, marginRight: -Spacing.sm}
}));

export default SignInForm;
