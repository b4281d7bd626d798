import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectUser} from '../../../reducers';
import {Button, Spacing} from '../../components';

/** unsentActions is newest first. */
const DumpActions = ({dump, unsentActions}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    const [lastAction] = unsentActions;
    const canMarkCleaned = lastAction ? lastAction.kind !== 'clean' : dump.status === 'reported';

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
        <View style={styles.buttons}>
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

const styles = StyleSheet.create({
    buttons: {gap: Spacing.sm}
});

export default DumpActions;
