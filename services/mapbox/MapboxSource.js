import {CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer} from '@rnmapbox/maps';
import {memo} from 'react';
import {PixelRatio, Platform} from 'react-native';

const LAYER_COMPONENTS = {
    circle: CircleLayer,
    fill: FillLayer,
    line: LineLayer,
    symbol: SymbolLayer
};

// A press hits every image that this box touches, so a pin 43 points wide is a 55-point target.
const HITBOX_SIZE = 12;

const buildHitbox = () => {
    // Android measures the hitbox in physical pixels, and iOS in points.
    const size = Platform.OS === 'android' ? HITBOX_SIZE * PixelRatio.get() : HITBOX_SIZE;
    return {width: size, height: size};
};

const convertToCamelCase = name => name.replace(/-(\w)/g, (match, letter) => letter.toUpperCase());

const renderLayer = ({id, type, filter, layout, paint}) => {
    const Layer = LAYER_COMPONENTS[type];
    const entries = Object.entries({...layout, ...paint});
    const style = Object.fromEntries(
        entries.map(([name, value]) => [convertToCamelCase(name), value])
    );
    return <Layer key={id} id={id} filter={filter} style={style} />;
};

const buildClusterProps = ({radius, maxZoom, properties}) => ({
    cluster: true,
    clusterRadius: radius,
    clusterMaxZoomLevel: maxZoom,
    clusterProperties: properties,
    // The default of 18 would keep the clusters of zoom 18 at every higher zoom.
    maxZoomLevel: maxZoom + 1
});

/**
 * @param {object} props
 * @param {import('../mapTypes').MapSource} props.source
 * @param {Map<string, ShapeSource>} props.shapeSources Receives the instance under source.id.
 * @param {import('react').RefObject<Function>} props.onPressRef
 */
const MapboxSource = ({source: {id, data, cluster, layers}, shapeSources, onPressRef}) => (
    <ShapeSource
        ref={instance => {
            shapeSources.set(id, instance);
        }}
        id={id}
        shape={data}
        hitbox={buildHitbox()}
        onPress={({features}) => onPressRef.current?.(features[0])}
        {...(cluster && buildClusterProps(cluster))}>
        {layers.map(renderLayer)}
    </ShapeSource>
);

// ShapeSource serializes its whole shape on every render, and the map renders on every GPS fix.
export default memo(MapboxSource);
