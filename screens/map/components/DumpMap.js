import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useIsCompactLayout, useServices} from '../../../hooks';
import {selectViewport, setViewport} from '../../../reducers';
import {MAP_IMAGES, Spacing, useDumpSource, useTheme} from '../../components';
import {getMapStatus} from '../getMapStatus';
import {useMapSources} from '../hooks/useMapSources';
import {useReportedPin} from '../hooks/useReportedPin';
import {useSelection} from '../hooks/useSelection';
import {useUncoveredPin} from '../hooks/useUncoveredPin';
import {useUserPosition} from '../hooks/useUserPosition';
import LocationButton from './LocationButton';
import MapStatusHint from './MapStatusHint';
import MapToolbar from './MapToolbar';
import PreviewCard from './PreviewCard';
import QueueBanner from './QueueBanner';
import ReportButton from './ReportButton';

const DumpMap = () => {
    const {t} = useTranslation();
    const {MapView} = useServices();
    const {colorScheme} = useTheme();
    const insets = useSafeAreaInsets();
    const isCompactLayout = useIsCompactLayout();
    const dispatch = useDispatch();
    const bounds = useSelector(selectViewport)?.bounds;
    const mapRef = useRef(null);
    const [cardHeight, setCardHeight] = useState(0);
    const dumps = useDumpSource(bounds);
    const userPosition = useUserPosition(mapRef);
    const {selection, handleMapPress, clearSelection} = useSelection(mapRef);
    const sources = useMapSources({dumps, fix: userPosition.fix, selection});
    const layout = useUncoveredPin(mapRef, selection?.position);
    useReportedPin(mapRef);
    // In a compact layout, the top controls and the card would cover the whole map.
    const hasTopControls = !selection || !isCompactLayout;

    return (
        <View onLayout={layout.handleMapLayout} style={styles.container}>
            <MapView
                ref={mapRef}
                label={t('map.label')}
                colorScheme={colorScheme}
                initialCamera={userPosition.initialCamera}
                sources={sources}
                images={MAP_IMAGES}
                attributionInset={selection ? cardHeight + Spacing.lg : 0}
                onDrag={userPosition.cancelCentering}
                onViewportChange={viewport => dispatch(setViewport(viewport))}
                onPress={handleMapPress}
                style={StyleSheet.absoluteFill}
            />
            <View
                onLayout={layout.handleTopLayout}
                style={[styles.overlay, {paddingTop: insets.top + Spacing.sm}]}>
                {hasTopControls && (
                    <>
                        <MapToolbar />
                        <QueueBanner />
                        <MapStatusHint
                            status={getMapStatus(dumps, bounds)}
                            onRetry={dumps.tilesQuery.refetch}
                        />
                    </>
                )}
            </View>
            <View onLayout={layout.handleBottomLayout} style={[styles.overlay, styles.bottom]}>
                <LocationButton userPosition={userPosition} />
                <ReportButton />
                {selection && (
                    <PreviewCard
                        dumpIds={selection.dumpIds}
                        fix={userPosition.fix}
                        onClose={clearSelection}
                        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
                    />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: {flex: 1, overflow: 'hidden'},
    overlay: {gap: Spacing.md, paddingHorizontal: Spacing.lg, pointerEvents: 'box-none'},
    bottom: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        alignItems: 'flex-end',
        paddingBottom: Spacing.lg
    }
});

export default DumpMap;
