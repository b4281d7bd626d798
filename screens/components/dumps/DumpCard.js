import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters, useIsLargeText, useIsNarrowScreen} from '../../../hooks';
import {getDumpTitle} from '../../../utils/getDumpTitle';
import {Touchable} from '../controls';
import {SkeletonBlock} from '../feedback';
import {Thumbnail} from '../graphics';
import {Card} from '../layout';
import {Radius, Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';
import HazardPill from './HazardPill';
import StatusPill from './StatusPill';

const THUMBNAIL_SIZE = 88;
const NARROW_THUMBNAIL_SIZE = 64;
const MAX_NAMED_TYPE_COUNT = 2;

const useThumbnailSize = () => (useIsNarrowScreen() ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE);

// Hazardous waste has its own pill, so that it is never folded into "+2".
const summarizeContents = (t, {size, types}) => {
    const names = types.filter(type => type !== 'hazardous').map(type => t(`dump.type.${type}`));
    const typeSummary =
        names.length > MAX_NAMED_TYPE_COUNT ? `${names[0]} +${names.length - 1}` : names.join(', ');
    return [t(`dump.size.${size}`), typeSummary].filter(Boolean).join(' · ');
};

/** @param {{dump: import('../../../api/schema').DumpListItem, distanceM?: ?number}} props */
export const DumpCard = ({dump, distanceM = null, onPress, style}) => {
    const {t} = useTranslation();
    const {formatDistance, formatRelativeDate} = useFormatters();
    const isLargeText = useIsLargeText();
    const thumbnailSize = useThumbnailSize();
    const Container = onPress ? Touchable : View;
    return (
        <Card style={style}>
            <Container onPress={onPress} style={styles.row}>
                <Thumbnail url={dump.thumbnailUrl} size={thumbnailSize} />
                <View style={styles.texts}>
                    <View style={styles.line}>
                        <StatusPill status={dump.status} />
                        {distanceM !== null && (
                            <CaptionText weight="semiBold">{formatDistance(distanceM)}</CaptionText>
                        )}
                    </View>
                    <BodyText weight="semiBold" numberOfLines={isLargeText ? 3 : 1}>
                        {getDumpTitle(dump)}
                    </BodyText>
                    <CaptionText>{summarizeContents(t, dump)}</CaptionText>
                    <View style={styles.line}>
                        <CaptionText>
                            {dump.cleanedAt
                                ? t('dump.cleanedWhen', {when: formatRelativeDate(dump.cleanedAt)})
                                : t('dump.seenWhen', {when: formatRelativeDate(dump.lastEventAt)})}
                        </CaptionText>
                        {dump.types.includes('hazardous') && (
                            <HazardPill label={t('dump.type.hazardous')} />
                        )}
                    </View>
                </View>
            </Container>
        </Card>
    );
};

/** The shape of a DumpCard, for use inside a Skeleton. */
export const DumpCardPlaceholder = ({style}) => {
    const thumbnailSize = useThumbnailSize();
    return (
        <Card style={[styles.row, style]}>
            <SkeletonBlock width={thumbnailSize} height={thumbnailSize} radius={Radius.field} />
            <View style={styles.placeholderTexts}>
                <SkeletonBlock width="40%" height={22} />
                <SkeletonBlock width="70%" />
                <SkeletonBlock width="85%" />
                <SkeletonBlock width="50%" />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: Spacing.md, padding: Spacing.md},
    texts: {flex: 1, gap: Spacing.xxs},
    placeholderTexts: {flex: 1, gap: Spacing.sm},
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: Spacing.xs
    }
});
