import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useBackButton, useDiscardGuard, useServices} from '../../hooks';
import {selectExpiredUser, showToast} from '../../reducers';
import {normalizeEmail} from '../../utils/accountFields';
import {
    Button,
    DiscardSheet,
    IconButton,
    MintBackground,
    Notice,
    Screen,
    ScrollLayout,
    Spacing
} from '../components';
import FacebookSignIn from './components/FacebookSignIn';
import ResendCode from './components/ResendCode';
import SignInForm from './components/SignInForm';
import SignInHeading from './components/SignInHeading';
import {useSignInExit} from './hooks/useSignInExit';
import {useSignInForm} from './hooks/useSignInForm';

/** Route parameters: {reason?: 'clean', next?: {name, params}}. */
const SignInScreen = ({navigation, route}) => {
    const {reason, next} = route.params ?? {};
    const {t} = useTranslation();
    const insets = useSafeAreaInsets();
    const dispatch = useDispatch();
    const {facebook} = useServices();
    // Signing in clears the store's value while the screen is still sliding out.
    const [expiredUser] = useState(useSelector(selectExpiredUser));
    const {form, step, previousStep, changeStep} = useSignInForm({
        initialEmail: expiredUser?.authProvider === 'email' ? expiredUser.email : '',
        onSignedIn: user => handleSignedIn(user)
    });
    const guard = useDiscardGuard(form.isDirty);
    const leaveScreen = useSignInExit(next);
    useBackButton({isEnabled: Boolean(previousStep), onPress: () => changeStep(previousStep)});
    const email = normalizeEmail(form.values.email);

    const handleSignedIn = user => {
        guard.disableGuard();
        dispatch(showToast({title: t('signIn.signedIn', {name: user.displayName})}));
        leaveScreen();
    };

    return (
        <Screen style={{paddingTop: insets.top}}>
            <MintBackground />
            <ScrollLayout>
                <IconButton
                    icon={previousStep ? 'chevron-back' : 'close'}
                    label={previousStep ? t('common.back') : t('common.close')}
                    onPress={() => (previousStep ? changeStep(previousStep) : navigation.goBack())}
                    style={styles.leaveButton}
                />
                <SignInHeading step={step} reason={reason} email={email} />
                {expiredUser && step === 'signIn' && (
                    <Notice icon="time-outline" message={t('errors.unauthorized')} />
                )}
                <SignInForm form={form} step={step} onChangeStep={changeStep} />
                {step === 'confirmReset' && <ResendCode email={email} />}
                {!previousStep && facebook && (
                    <FacebookSignIn disabled={form.isPending} onSignedIn={handleSignedIn} />
                )}
                {!previousStep && (
                    <Button
                        variant="text"
                        label={t('privacy.title')}
                        onPress={() => navigation.navigate('Privacy')}
                    />
                )}
            </ScrollLayout>
            <DiscardSheet guard={guard} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    leaveButton: {position: 'absolute', top: 0, left: Spacing.xs, zIndex: 1}
});

export default SignInScreen;
