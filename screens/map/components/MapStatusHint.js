import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectStatusFilter, updateFilters} from '../../../reducers';
import {
    CachedDataNotice,
    CaptionText,
    Notice,
    Radius,
    RetryNotice,
    Shadow,
    Spacing,
    Spinner
} from '../../components';
import {useFloatingStyle} from '../hooks/useFloatingStyle';
import {useQueueSummary} from '../hooks/useQueueSummary';

/** @param {{status: ReturnType<import('../getMapStatus').getMapStatus>}} props */
const MapStatusHint = ({status, onRetry}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const statusFilter = useSelector(selectStatusFilter);
    const floatingStyle = useFloatingStyle();
    const queueSummary = useQueueSummary();

    // The banner above already says "Offline", and the tiles reload by themselves on reconnect.
    if (queueSummary?.state === 'offline' && status !== 'noMatch') {
        return null;
    }
    switch (status) {
        case 'loading':
            return (
                <View style={[floatingStyle, styles.loading]}>
                    <Spinner />
                    <CaptionText weight="semiBold" style={styles.loadingText}>
                        {t('map.loading')}
                    </CaptionText>
                </View>
            );
        case 'cached':
            return <CachedDataNotice onRetry={onRetry} style={styles.warning} />;
        case 'failed':
            return (
                <RetryNotice
                    message={t('map.loadFailed')}
                    onRetry={onRetry}
                    style={styles.warning}
                />
            );
        case 'noMatch':
            return (
                <Notice
                    tone="neutral"
                    icon="funnel-outline"
                    message={t(`map.noMatch.${statusFilter}`)}
                    action={{
                        label: t('map.noMatch.showAll'),
                        onPress: () => dispatch(updateFilters({status: 'all'}))
                    }}
                    style={floatingStyle}
                />
            );
        case 'empty':
            // "Be the first" would contradict the user's own pending pin.
            return queueSummary ? null : (
                <Notice
                    tone="neutral"
                    icon="leaf-outline"
                    message={t('map.empty')}
                    style={floatingStyle}
                />
            );
        default:
            return null;
    }
};

const styles = StyleSheet.create({
    loading: {
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.sm,
        paddingHorizontal: Spacing.lg,
        paddingVertical: Spacing.sm,
        borderRadius: Radius.sheet
    },
    loadingText: {flexShrink: 1},
    warning: {boxShadow: Shadow.floating}
});

export default MapStatusHint;
