import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsLargeText} from '../../../hooks';
import {getDumpTitle} from '../../../utils/getDumpTitle';
import {CachedDataNotice, ControlSize, FooterBar, Screen, Spacing} from '../../components';
import {useCarouselSize} from '../hooks/useCarouselSize';
import {useShareDump} from '../hooks/useShareDump';
import {useUnsentActions} from '../hooks/useUnsentActions';
import {useVisibleHistory} from '../hooks/useVisibleHistory';
import BeforeAndAfter from './BeforeAndAfter';
import DumpActions from './DumpActions';
import DumpFacts from './DumpFacts';
import DumpHeader from './DumpHeader';
import EventSheets from './EventSheets';
import HistoryList from './HistoryList';
import PhotoCarousel from './PhotoCarousel';

const DumpContent = ({dump, isCached, onRetry}) => {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const isLargeText = useIsLargeText();
    const carouselSize = useCarouselSize();
    const {events, photos, hiddenCount} = useVisibleHistory(dump);
    const unsentActions = useUnsentActions(dump.id);
    const shareDump = useShareDump(dump);
    const [isPastCarousel, setIsPastCarousel] = useState(false);
    const [sheet, setSheet] = useState(null);

    const handleOpenMenu = useCallback(event => setSheet({name: 'menu', event}), []);
    const handleOpenPhoto = useCallback(
        ({url}) => {
            const initialIndex = photos.findIndex(photo => photo.url === url);
            navigation.navigate('PhotoViewer', {photos, initialIndex});
        },
        [navigation, photos]
    );
    const handleScroll = ({nativeEvent: {contentOffset}}) =>
        setIsPastCarousel(contentOffset.y + insets.top + ControlSize.button > carouselSize.height);

    const oldestEvent = events.at(-1);
    const actions = <DumpActions dump={dump} unsentActions={unsentActions} />;
    return (
        <Screen hasDarkTop style={styles.screen}>
            <DumpHeader
                title={getDumpTitle(dump)}
                isOpaque={isPastCarousel}
                onShare={shareDump}
                onOpenMenu={oldestEvent && (() => handleOpenMenu(oldestEvent))}
            />
            <HistoryList
                events={events}
                unsentActions={unsentActions}
                hiddenCount={hiddenCount}
                bottomInset={isLargeText ? insets.bottom : 0}
                onOpenMenu={handleOpenMenu}
                onOpenPhoto={handleOpenPhoto}
                onScroll={handleScroll}>
                {/* The key returns the carousel to its first page when the newest photo changes. */}
                <PhotoCarousel key={photos[0]?.url} photos={photos} onOpenPhoto={handleOpenPhoto} />
                <View style={styles.sections}>
                    {isCached && <CachedDataNotice onRetry={onRetry} />}
                    <DumpFacts
                        dump={dump}
                        note={events.find(({kind}) => kind === 'created')?.note}
                    />
                    {dump.status === 'cleaned' && (
                        <BeforeAndAfter events={events} onOpenPhoto={handleOpenPhoto} />
                    )}
                    {isLargeText && actions}
                </View>
            </HistoryList>
            {!isLargeText && <FooterBar>{actions}</FooterBar>}
            <EventSheets dump={dump} sheet={sheet} onChange={setSheet} />
        </Screen>
    );
};

const styles = StyleSheet.create({
    // Without a stacking context, DumpHeader's zIndex would also lift it above the toast.
    screen: {isolation: 'isolate'},
    sections: {gap: Spacing.lg, padding: Spacing.lg}
});

export default DumpContent;
