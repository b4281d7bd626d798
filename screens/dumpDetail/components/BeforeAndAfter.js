import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatters} from '../../../hooks';
import {CaptionText, SectionTitle, Spacing, Thumbnail, Touchable} from '../../components';
import {findBeforeAndAfter} from '../dumpHistory';
import PhotoLabel from './PhotoLabel';

const PHOTO_ASPECT_RATIO = 4 / 3;

const BeforeAndAfter = ({events, onOpenPhoto}) => {
    const {t} = useTranslation();
    const {formatDate} = useFormatters();
    const photoWidth = (useWindowDimensions().width - 2 * Spacing.lg - Spacing.sm) / 2;
    const eventsByStage = findBeforeAndAfter(events);

    if (!eventsByStage) {
        return null;
    }
    return (
        <View style={styles.section}>
            <SectionTitle>{t('dumpDetail.comparison.title')}</SectionTitle>
            <View style={styles.row}>
                {Object.entries(eventsByStage).map(([stage, {photos, createdAt}]) => (
                    <Touchable
                        key={stage}
                        onPress={() => onOpenPhoto(photos[0])}
                        style={styles.stage}>
                        <Thumbnail
                            url={photos[0].thumbnailUrl}
                            size={photoWidth}
                            style={{height: photoWidth / PHOTO_ASPECT_RATIO}}
                        />
                        <PhotoLabel style={styles.label}>
                            {t(`dumpDetail.comparison.${stage}`)}
                        </PhotoLabel>
                        <CaptionText>{formatDate(createdAt)}</CaptionText>
                    </Touchable>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    section: {gap: Spacing.sm, marginTop: Spacing.xs},
    row: {flexDirection: 'row', gap: Spacing.sm},
    stage: {flex: 1, gap: Spacing.xs},
    label: {top: Spacing.sm, left: Spacing.sm}
});

export default BeforeAndAfter;
