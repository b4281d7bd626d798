import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {
    CaptionText,
    createThemedStyles,
    Icon,
    IconSize,
    Spacing,
    Touchable
} from '../../components';
import {useCarouselSize} from '../hooks/useCarouselSize';
import PhotoLabel from './PhotoLabel';
import ProgressivePhoto from './ProgressivePhoto';

const PhotoCarousel = ({photos, onOpenPhoto}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const size = useCarouselSize();
    const [pageIndex, setPageIndex] = useState(0);
    const total = photos.length;

    const handleScroll = ({nativeEvent: {contentOffset}}) =>
        setPageIndex(Math.round(contentOffset.x / size.width));
    const getItemLayout = (data, index) => ({
        index,
        length: size.width,
        offset: index * size.width
    });
    const renderPhoto = ({item: photo, index}) => (
        <Touchable
            aria-label={t('dumpDetail.photos.open', {position: index + 1, total})}
            onPress={() => onOpenPhoto(photo)}>
            <ProgressivePhoto photo={photo} style={size} />
        </Touchable>
    );

    if (total === 0) {
        return (
            <View style={[styles.carousel, styles.empty, size]}>
                <Icon name="images-outline" size={IconSize.hero} color="controlBorder" />
                <CaptionText>{t('dumpDetail.photos.none')}</CaptionText>
            </View>
        );
    }
    return (
        <View style={[styles.carousel, size]}>
            <FlatList
                testID="photo-carousel"
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                data={photos}
                keyExtractor={photo => photo.url}
                getItemLayout={getItemLayout}
                renderItem={renderPhoto}
                // Only the visible photo and its neighbours are downloaded.
                initialNumToRender={1}
                windowSize={3}
                scrollEventThrottle={50}
                onScroll={handleScroll}
            />
            {total > 1 && (
                <PhotoLabel style={styles.counter}>
                    {clamp(pageIndex + 1, 1, total)} / {total}
                </PhotoLabel>
            )}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    carousel: {backgroundColor: colors.surfaceMuted},
    empty: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.sm,
        paddingTop: Spacing.xxl
    },
    counter: {right: Spacing.lg, bottom: Spacing.md}
}));

export default PhotoCarousel;
