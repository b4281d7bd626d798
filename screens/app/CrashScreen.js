import {useContext} from 'react';
import {I18nContext} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks';
import {createI18n} from '../../i18n';
import {matchLanguage} from '../../utils/languages';
import {EmptyState, MintBackground} from '../components';

const CrashScreen = ({onRestart}) => {
    const {device} = useServices();
    // After a failed start there is no runtime, and so no stored language.
    const {t} =
        useContext(I18nContext)?.i18n ?? createI18n(matchLanguage(device.getLanguageTags()));
    return (
        <View style={styles.screen}>
            <MintBackground />
            <EmptyState
                icon="construct-outline"
                tone="warning"
                title={t('crash.title')}
                message={t('crash.message')}
                action={{label: t('crash.restart'), icon: 'refresh', onPress: onRestart}}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    screen: {flex: 1}
});

export default CrashScreen;
