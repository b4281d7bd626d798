import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../../hooks';
import {
    CaptionText,
    Card,
    HazardPill,
    HeadingText,
    ProgressBar,
    RetryNotice,
    Skeleton,
    SkeletonBlock,
    Spacing
} from '../../components';

const COMMON_TYPE_COUNT = 2;

const listCommonTypes = typeCounts =>
    Object.keys(typeCounts)
        .filter(type => typeCounts[type] > 0)
        .sort((first, second) => typeCounts[second] - typeCounts[first])
        .slice(0, COMMON_TYPE_COUNT);

/** Renders nothing when there is nothing to export; ExportFooter then gives the reason. */
const SummaryCard = ({query}) => {
    const {t} = useTranslation();
    const isOnline = useIsOnline();

    if (query.isPending) {
        return (
            <Skeleton>
                <Card style={styles.card}>
                    <SkeletonBlock width="40%" height={24} />
                    <SkeletonBlock width="100%" />
                    <SkeletonBlock width="55%" />
                    <SkeletonBlock width="75%" />
                </Card>
            </Skeleton>
        );
    }
    if (!query.data) {
        return (
            isOnline && <RetryNotice message={t('export.summary.failed')} onRetry={query.refetch} />
        );
    }

    const {totalCount, exceedsLimit, statusCounts, typeCounts} = query.data;
    if (totalCount === 0 || exceedsLimit) {
        return null;
    }
    const commonTypeNames = listCommonTypes(typeCounts).map(type => t(`dump.type.${type}`));
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <HeadingText>{t('export.summary.total', {count: totalCount})}</HeadingText>
                {typeCounts.hazardous > 0 && (
                    <HazardPill
                        label={t('export.summary.hazardous', {count: typeCounts.hazardous})}
                    />
                )}
            </View>
            <ProgressBar fraction={statusCounts.cleaned / totalCount} trackColor="pinReported" />
            <View style={styles.row}>
                <CaptionText>
                    {t('export.summary.cleaned', {count: statusCounts.cleaned})}
                </CaptionText>
                <CaptionText>
                    {t('export.summary.reported', {count: statusCounts.reported})}
                </CaptionText>
            </View>
            <CaptionText>
                {t('export.summary.commonTypes', {types: commonTypeNames.join(', ')})}
            </CaptionText>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: Spacing.sm, padding: Spacing.lg},
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: Spacing.sm
    }
});

export default SummaryCard;
