import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAnnouncement, useIsScreenActive} from '../../../hooks';
import {
    CaptionText,
    ControlSize,
    Icon,
    IconSize,
    Radius,
    Shadow,
    Spacing,
    Tones,
    Touchable,
    useTheme
} from '../../components';
import {useQueueSummary} from '../hooks/useQueueSummary';

const APPEARANCES = {
    offline: {icon: 'cloud-offline-outline', tone: 'warning'},
    failed: {icon: 'alert-circle-outline', tone: 'danger'},
    sending: {icon: 'cloud-upload-outline', tone: 'success'},
    limited: {icon: 'hourglass-outline', tone: 'warning'},
    pending: {icon: 'time-outline', tone: 'warning'},
    needsSignIn: {icon: 'person-outline', tone: 'warning'}
};

const QueueBanner = () => {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const navigation = useNavigation();
    const summary = useQueueSummary();
    const message = summary && t(`map.banner.${summary.state}`, {count: summary.count});
    useAnnouncement(useIsScreenActive() && message);

    if (!summary) {
        return null;
    }
    const {icon, tone} = APPEARANCES[summary.state];
    const {color, background} = Tones[tone];
    return (
        <Touchable
            aria-label={message}
            onPress={() => navigation.navigate('Activity')}
            style={[styles.banner, {backgroundColor: colors[background]}]}>
            <Icon name={icon} color={color} />
            <CaptionText weight="semiBold" color={color} style={styles.message}>
                {message}
            </CaptionText>
            <Icon name="chevron-forward" size={IconSize.sm} color={color} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    banner: {
        minHeight: ControlSize.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.sm,
        padding: Spacing.md,
        borderRadius: Radius.field,
        boxShadow: Shadow.floating
    },
    message: {flex: 1}
});

export default QueueBanner;
