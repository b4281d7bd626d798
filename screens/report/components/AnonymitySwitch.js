import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectUser} from '../../../reducers';
import {Card, createThemedStyles, Icon, IconSize, ListRow, Radius, Spacing} from '../../components';

/** The whole row is the control, because a native Switch is smaller than a touch target. */
const AnonymitySwitch = ({value, onChange}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const isForced = !useSelector(selectUser);
    const isOn = isForced || value;
    return (
        <Card>
            <ListRow
                role="switch"
                aria-checked={isOn}
                disabled={isForced}
                icon="eye-off-outline"
                label={t('report.anonymous.label')}
                description={
                    isForced ? t('report.anonymous.signedOut') : t('report.anonymous.signedIn')
                }
                trailing={
                    <View style={[styles.track, isOn && styles.activeTrack]}>
                        <View style={styles.thumb}>
                            {isForced && (
                                <Icon name="lock-closed" size={IconSize.xs} color="pinPending" />
                            )}
                        </View>
                    </View>
                }
                onPress={() => onChange(!value)}
            />
        </Card>
    );
};

const useStyles = createThemedStyles(colors => ({
    track: {
        width: 50,
        padding: Spacing.xxs,
        backgroundColor: colors.controlBorder,
        borderRadius: Radius.pill
    },
    activeTrack: {alignItems: 'flex-end', backgroundColor: colors.primary},
    thumb: {
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.white,
        borderRadius: Radius.pill
    }
}));

export default AnonymitySwitch;
