import {Camera, Images, MapView} from '@rnmapbox/maps';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';
import {MAX_MAP_ZOOM} from '../../utils/viewports';
import MapboxSource from './MapboxSource';
import {useCamera} from './useCamera';
import {useMapStyle} from './useMapStyle';

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

/**
 * @param {import('../mapTypes').MapViewProps & {initialization: Promise<void>}} props
 *     initialization resolves once the access token is set.
 */
const MapboxView = ({
    ref,
    initialization,
    label,
    colorScheme,
    initialCamera,
    sources = [],
    images,
    isInteractive = true,
    attributionInset = 0,
    onDrag,
    onViewportChange,
    onPress,
    style
}) => {
    const [isInitialized, setIsInitialized] = useState(false);
    const [shapeSources] = useState(() => new Map());
    const onPressRef = useRef(onPress);
    const styleProps = useMapStyle(colorScheme);
    const camera = useCamera({initialCamera, onDrag, onViewportChange});

    useEffect(() => {
        initialization.then(() => setIsInitialized(true));
    }, [initialization]);

    useEffect(() => {
        onPressRef.current = onPress;
    });

    useImperativeHandle(ref, () => ({
        moveCamera: camera.moveCamera,
        getClusterExpansionZoom: (sourceId, cluster) =>
            shapeSources.get(sourceId).getClusterExpansionZoom(cluster),
        getClusterLeaves: async (sourceId, cluster) => {
            const limit = cluster.properties.point_count;
            return (await shapeSources.get(sourceId).getClusterLeaves(cluster, limit, 0)).features;
        }
    }));

    if (!isInitialized) {
        return <View style={style} />;
    }
    const ornamentBottom = attributionInset + ORNAMENT_MARGIN;
    return (
        <MapView
            {...styleProps}
            accessibilityLabel={label}
            projection="mercator"
            pitchEnabled={false}
            rotateEnabled={false}
            scaleBarEnabled={false}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            // Without this, an enclosing scroll view takes over vertical drags on Android.
            requestDisallowInterceptTouchEvent={isInteractive}
            // Android neither rounds a SurfaceView's corners nor fades it with its screen.
            surfaceView={false}
            logoPosition={{left: ORNAMENT_MARGIN, bottom: ornamentBottom}}
            attributionPosition={{left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom: ornamentBottom}}
            onCameraChanged={camera.handleCameraChanged}
            onMapIdle={camera.handleMapIdle}
            // MapView receives only the presses that hit no source.
            onPress={() => onPress?.(null)}
            style={style}>
            <Camera
                ref={camera.cameraRef}
                defaultSettings={camera.defaultSettings}
                maxZoomLevel={MAX_MAP_ZOOM}
            />
            {images && <Images images={images} />}
            {sources.map(source => (
                <MapboxSource
                    key={source.id}
                    source={source}
                    shapeSources={shapeSources}
                    onPressRef={onPressRef}
                />
            ))}
        </MapView>
    );
};

export default MapboxView;
