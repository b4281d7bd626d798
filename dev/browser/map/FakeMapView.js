import {useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {LabelText, Spacing} from '../../../screens/components';
import {BASE_MAP_PALETTES, buildBaseSources} from './baseMap';
import {createMap} from './createMap';

const NO_SOURCES = [];
const CONTAINER_STYLE = {position: 'absolute', inset: 0};

/** @param {import('../../../services/mapTypes').MapViewProps} props */
const FakeMapView = ({
    ref,
    label,
    colorScheme,
    initialCamera,
    sources = NO_SOURCES,
    images = {},
    isInteractive = true,
    attributionInset = 0,
    onDrag,
    onViewportChange,
    onPress,
    style
}) => {
    const containerRef = useRef(null);
    const mapRef = useRef(null);
    const initialOptionsRef = useRef({label, initialCamera, images, isInteractive});

    const handleDrag = useEffectEvent(center => onDrag?.(center));
    const handleViewportChange = useEffectEvent(viewport => onViewportChange?.(viewport));
    const handlePress = useEffectEvent(features => {
        const feature = features.find(({source}) => sources.some(({id}) => id === source));
        onPress?.(feature?.toJSON() ?? null);
    });

    useLayoutEffect(() => {
        mapRef.current = createMap(containerRef.current, {
            ...initialOptionsRef.current,
            onDrag: center => handleDrag(center),
            onViewportChange: viewport => handleViewportChange(viewport),
            onPress: features => handlePress(features)
        });
        return mapRef.current.removeMap;
    }, []);

    useImperativeHandle(ref, () => mapRef.current, []);

    useEffect(() => {
        mapRef.current.setSources([...buildBaseSources(colorScheme), ...sources]);
    }, [colorScheme, sources]);

    return (
        // The canvas is transparent wherever there is no land.
        <View style={[{backgroundColor: BASE_MAP_PALETTES[colorScheme].river}, style]}>
            <div ref={containerRef} style={CONTAINER_STYLE} />
            <LabelText
                weight="medium"
                color="textSecondary"
                style={[styles.attribution, {bottom: attributionInset + Spacing.xs}]}>
                MapLibre · Natural Earth
            </LabelText>
        </View>
    );
};

const styles = StyleSheet.create({
    attribution: {position: 'absolute', left: Spacing.sm, fontSize: 9, pointerEvents: 'none'}
});

export default FakeMapView;
