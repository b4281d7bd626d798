import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsLargeText} from '../../../hooks';
import {CaptionText, Field, Notice, Spacing} from '../../components';
import {MAX_PHOTO_COUNT} from '../actionSchemas';
import PhotoSourceButtons from './PhotoSourceButtons';
import {CompressingTile, PhotoTile} from './PhotoTile';

const MAX_TILE_SIZE = 128;

const useTileSize = () => {
    const spacing = 2 * Spacing.lg + (MAX_PHOTO_COUNT - 1) * Spacing.sm;
    return Math.min(MAX_TILE_SIZE, (useWindowDimensions().width - spacing) / MAX_PHOTO_COUNT);
};

const getDenialKey = ({isCameraDenied, isGalleryDenied}) => {
    if (isCameraDenied) {
        return isGalleryDenied ? 'report.photos.bothDeniedOptional' : 'report.photos.cameraDenied';
    }
    return isGalleryDenied ? 'report.photos.galleryDenied' : null;
};

const PhotoField = ({photoList, photoSources, isOptional, error, onLayout}) => {
    const {t} = useTranslation();
    const isLargeText = useIsLargeText();
    const tileSize = useTileSize();
    const {photos, compressingCount, remainingCount, hasUnreadablePhoto, removePhoto} = photoList;
    const countKey = isOptional ? 'report.photos.optionalCount' : 'report.photos.count';
    const denialKey = getDenialKey(photoSources);

    return (
        <Field
            label={t('report.photos.label')}
            accessory={
                <CaptionText>
                    {t(countKey, {current: photos.length, max: MAX_PHOTO_COUNT})}
                </CaptionText>
            }
            hint={t('report.photos.hint')}
            error={error}
            onLayout={onLayout}>
            <View style={isLargeText ? styles.column : styles.row}>
                {remainingCount < MAX_PHOTO_COUNT && (
                    <View style={styles.row}>
                        {photos.map(({uri}, index) => (
                            <PhotoTile
                                key={uri}
                                uri={uri}
                                number={index + 1}
                                size={tileSize}
                                onRemove={() => removePhoto(uri)}
                            />
                        ))}
                        {Array.from({length: compressingCount}, (_, index) => (
                            <CompressingTile key={index} size={tileSize} />
                        ))}
                    </View>
                )}
                {remainingCount > 0 && (
                    <PhotoSourceButtons
                        photoSources={photoSources}
                        tileSize={tileSize}
                        isStacked={isLargeText || remainingCount === 1}
                        style={!isLargeText && styles.inlineButtons}
                    />
                )}
            </View>
            {hasUnreadablePhoto && <Notice tone="danger" message={t('report.photos.unreadable')} />}
            {denialKey && (
                <Notice
                    message={t(denialKey)}
                    action={{label: t('common.openSettings'), onPress: photoSources.openSettings}}
                />
            )}
        </Field>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: Spacing.sm},
    column: {gap: Spacing.sm},
    inlineButtons: {flex: 1}
});

export default PhotoField;
