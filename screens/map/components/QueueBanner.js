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
    SYNC_STATE_ICONS,
    Tones,
    Touchable,
    useTheme
} from '../../components';
import {useQueueSummary} from '../hooks/useQueueSummary';

const BANNER_ICONS = {
    ...SYNC_STATE_ICONS,
    offline: {icon: 'cloud-offline-outline', tone: 'warning'},
    // The pill's neutral tone has too little contrast with the map.
    sending: {...SYNC_STATE_ICONS.sending, tone: 'success'}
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
    const {icon, tone} = BANNER_ICONS[summary.state];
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
