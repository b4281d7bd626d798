import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText, useRuntime} from '../../../hooks';
import {Button, ControlSize, Spacing} from '../../components';
import SyncExplanation from './SyncExplanation';

/** Why an action has not been sent, with Discard and, where one helps, Retry or Sign in. */
const UnsentActionControls = ({action, syncState, isSignedIn, onDiscard}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const {queue} = useRuntime();
    const canRetry = syncState === 'failed';
    const canSignIn = syncState === 'needsSignIn' && !isSignedIn;
    const explanation = <SyncExplanation action={action} syncState={syncState} />;

    if (!canRetry && !canSignIn && !isLargeText) {
        return (
            <View style={styles.singleLine}>
                {explanation}
                <Button variant="text" label={t('common.discard')} onPress={onDiscard} />
            </View>
        );
    }
    return (
        <View testID="stacked-controls" style={styles.stack}>
            {explanation}
            <View style={styles.buttons}>
                <Button
                    variant="secondary"
                    label={t('common.discard')}
                    onPress={onDiscard}
                    style={styles.button}
                />
                {canRetry && (
                    <Button
                        icon="refresh"
                        label={t('common.retry')}
                        onPress={() => queue.retryAction(action.localId)}
                        style={styles.button}
                    />
                )}
                {canSignIn && (
                    <Button
                        label={t('activity.signIn')}
                        onPress={() => navigation.navigate('SignIn')}
                        style={styles.button}
                    />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    singleLine: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: Spacing.sm,
        marginTop: -Spacing.xs,
        paddingLeft: Spacing.md,
        paddingRight: Spacing.xs,
        paddingBottom: Spacing.sm
    },
    stack: {gap: Spacing.sm, paddingHorizontal: Spacing.md, paddingBottom: Spacing.md},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm},
    button: {flexGrow: 1, minWidth: '40%', minHeight: ControlSize.touchTarget}
});

export default UnsentActionControls;
