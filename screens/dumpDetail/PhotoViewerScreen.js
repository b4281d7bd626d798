import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks';
import {
    ControlSize,
    createThemedStyles,
    HeadingText,
    IconButton,
    MaxFontScale,
    RetryNotice,
    Screen,
    Spacing
} from '../components';
import EventCaption from './components/EventCaption';
import PhotoPage from './components/PhotoPage';
import PhotoViewerControls from './components/PhotoViewerControls';
import {usePhotoFailures} from './hooks/usePhotoFailures';
import {usePhotoViewer} from './hooks/usePhotoViewer';

/** photos is a snapshot from listPhotos, so that a live update cannot shift the pages. */
const PhotoViewerScreen = ({navigation, route}) => {
    const {photos, initialIndex} = route.params;
    const {t} = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const viewer = usePhotoViewer(photos, initialIndex);
    const {hasFailedByIndex, retryCount, recordLoadResult, retryPhotos} = usePhotoFailures();
    const title = t('dumpDetail.viewer.title', {position: viewer.index + 1, total: photos.length});
    useAnnouncement(title);

    const mountedIndexes = [viewer.index - 1, viewer.index, viewer.index + 1].filter(
        index => photos[index]
    );
    return (
        <Screen hasDarkTop style={styles.screen}>
            <GestureDetector gesture={viewer.gesture}>
                <View collapsable={false} style={styles.pages}>
                    {mountedIndexes.map(index => (
                        <PhotoPage
                            key={`${index}:${retryCount}`}
                            photo={photos[index]}
                            index={index}
                            viewer={viewer}
                            onLoadResult={recordLoadResult}
                        />
                    ))}
                </View>
            </GestureDetector>
            <View style={[styles.bar, styles.topBar, {paddingTop: insets.top}]}>
                <IconButton
                    icon="close"
                    color="white"
                    label={t('common.close')}
                    onPress={() => navigation.goBack()}
                />
                <HeadingText
                    color="white"
                    align="center"
                    maxFontSizeMultiplier={MaxFontScale.bar}
                    style={styles.title}>
                    {title}
                </HeadingText>
            </View>
            <View
                style={[styles.bar, styles.bottomBar, {paddingBottom: insets.bottom + Spacing.xs}]}>
                {hasFailedByIndex[viewer.index] && (
                    <RetryNotice
                        message={t('dumpDetail.viewer.loadFailed')}
                        onRetry={retryPhotos}
                    />
                )}
                <EventCaption
                    event={photos[viewer.index]}
                    color="white"
                    align="center"
                    maxFontSizeMultiplier={MaxFontScale.bar}
                    style={styles.caption}
                />
                <PhotoViewerControls viewer={viewer} photoCount={photos.length} />
            </View>
        </Screen>
    );
};

const useStyles = createThemedStyles(colors => ({
    screen: {backgroundColor: colors.black},
    pages: {flex: 1, overflow: 'hidden'},
    bar: {position: 'absolute', left: 0, right: 0, backgroundColor: colors.scrim},
    topBar: {top: 0, flexDirection: 'row', alignItems: 'center', padding: Spacing.xs},
    title: {flex: 1, marginRight: ControlSize.touchTarget},
    bottomBar: {bottom: 0, gap: Spacing.sm, padding: Spacing.md},
    caption: {alignItems: 'center'}
}));

export default PhotoViewerScreen;
