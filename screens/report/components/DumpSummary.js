import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DumpCard, Notice, Spacing} from '../../components';

const EFFECT_NOTICES = {
    update: {icon: 'camera-outline', tone: 'neutral'},
    reopen: {icon: 'refresh', tone: 'warning'},
    clean: {icon: 'sparkles-outline', tone: 'success'}
};

/** Shows which dump a form concerns, and what submitting does to it. */
const DumpSummary = ({kind, dump, children}) => {
    const {t} = useTranslation();
    const effect = kind === 'update' && dump.status === 'cleaned' ? 'reopen' : kind;
    return (
        <View style={styles.summary}>
            <DumpCard dump={dump} />
            <Notice {...EFFECT_NOTICES[effect]} message={t(`report.effect.${effect}`)} />
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    summary: {gap: Spacing.sm}
});

export default DumpSummary;
