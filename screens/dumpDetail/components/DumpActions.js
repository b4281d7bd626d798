import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectUser} from '../../../reducers';
import {Button, createThemedStyles, Spacing} from '../../components';

/** unsentActions is newest first. isFixed draws the buttons as the screen's bottom bar. */
const DumpActions = ({dump, unsentActions, isFixed}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, Spacing.md);
    const user = useSelector(selectUser);
    const canMarkCleaned = dump.status === 'reported' && unsentActions[0]?.kind !== 'clean';

    const handleMarkCleaned = () => {
        const next = {name: 'DumpUpdate', params: {kind: 'clean', dumpId: dump.id}};
        if (user) {
            navigation.navigate(next.name, next.params);
        } else {
            navigation.navigate('SignIn', {reason: 'clean', next});
        }
    };
    const handleStillHere = () =>
        navigation.navigate('DumpUpdate', {kind: 'update', dumpId: dump.id});

    return (
        <View style={[styles.buttons, isFixed && [styles.bar, {paddingBottom}]]}>
            {canMarkCleaned && (
                <Button
                    icon="checkmark-circle"
                    label={t('dumpDetail.markCleaned')}
                    onPress={handleMarkCleaned}
                />
            )}
            <Button
                variant="secondary"
                icon="camera-outline"
                label={t('dumpDetail.stillHere')}
                onPress={handleStillHere}
            />
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    buttons: {gap: Spacing.sm},
    bar: {
        paddingTop: Spacing.md,
        paddingHorizontal: Spacing.lg,
        backgroundColor: colors.surface,
        borderTopColor: colors.border,
        borderTopWidth: 1
    }
}));

export default DumpActions;
