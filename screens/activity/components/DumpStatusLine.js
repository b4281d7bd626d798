import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconSize, LabelText, Spacing} from '../../components';

const ICONS = {
    reported: {name: 'material:map-marker', color: 'danger'},
    cleaned: {name: 'material:map-marker-check', color: 'primary'},
    removed: {name: 'material:map-marker-off', color: 'textSecondary'}
};

const DumpStatusLine = ({status}) => {
    const {t} = useTranslation();
    return (
        <View style={styles.line}>
            <Icon {...ICONS[status]} size={IconSize.xs} />
            <LabelText
                color={status === 'cleaned' ? 'primary' : 'textSecondary'}
                style={styles.label}>
                {t(`activity.dumpStatus.${status}`)}
            </LabelText>
        </View>
    );
};

const styles = StyleSheet.create({
    line: {flexDirection: 'row', alignItems: 'center', gap: Spacing.xxs},
    label: {flex: 1}
});

export default DumpStatusLine;
