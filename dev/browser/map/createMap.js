import {getAssetByID} from 'react-native-web/dist/modules/AssetRegistry';
import {buildViewport, MAX_MAP_ZOOM, unwrapEast} from '../../../utils/viewports';
import {syncSources} from './syncSources';

const IMAGE_SCALE = 2;
const PRESS_TOLERANCE = 6;

const convertBounds = bounds => [bounds.west, bounds.south, unwrapEast(bounds), bounds.north];

const loadImage = async assetId => {
    const asset = getAssetByID(assetId);
    const image = new Image();
    image.src = `${asset.httpServerLocation}/${asset.name}@${IMAGE_SCALE}x.${asset.type}`;
    await image.decode();
    return image;
};

const readViewport = map => {
    const [southWest, northEast] = map.getBounds().toArray();
    return buildViewport({
        center: map.getCenter().toArray(),
        zoom: map.getZoom(),
        southWest,
        northEast
    });
};

/**
 * Creates a MapLibre map in container. The result is a MapHandle with setSources and removeMap.
 *
 * @param {HTMLElement} container Gains data-map-idle and a map property, for the Playwright tests.
 * @param {import('../../../services/mapTypes').MapViewProps} options Here onPress receives every
 *     feature at the pressed point, topmost first.
 */
export const createMap = (
    container,
    {label, initialCamera, images, isInteractive, onDrag, onViewportChange, onPress}
) => {
    const {center, zoom = 0, bounds, padding} = initialCamera;
    const map = new window.maplibregl.Map({
        container,
        style: {version: 8, sources: {}, layers: []},
        ...(bounds ? {bounds: convertBounds(bounds), fitBoundsOptions: {padding}} : {center, zoom}),
        maxZoom: MAX_MAP_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        interactive: isInteractive,
        attributionControl: false,
        fadeDuration: 0,
        trackResize: false,
        locale: {'Map.Title': label}
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();

    let sources = [];
    let drawnSources = [];
    let state = 'loading';

    const setIdle = isIdle => container.setAttribute('data-map-idle', isIdle);
    // A screen beneath the current one has no size, and must keep its viewport.
    const isVisible = () => container.clientWidth > 0;

    const drawSources = () => {
        if (state === 'ready') {
            setIdle(false);
            syncSources(map, drawnSources, sources);
            drawnSources = sources;
            map.triggerRepaint();
        }
    };

    const loadResources = async () => {
        const [imageEntries] = await Promise.all([
            Promise.all(
                Object.entries(images).map(async ([name, id]) => [name, await loadImage(id)])
            ),
            document.fonts.load('1em Montserrat-SemiBold'),
            map.once('style.load')
        ]);
        if (state === 'loading') {
            imageEntries.forEach(([name, image]) =>
                map.addImage(name, image, {pixelRatio: IMAGE_SCALE})
            );
            state = 'ready';
            drawSources();
        }
    };

    map.on('movestart', () => setIdle(false));
    map.on('idle', () => setIdle(state === 'ready'));
    map.on('move', event => event.originalEvent && onDrag(readViewport(map).center));
    map.on('moveend', () => isVisible() && onViewportChange(readViewport(map)));
    map.on('click', ({point: {x, y}}) =>
        onPress(
            map.queryRenderedFeatures([
                [x - PRESS_TOLERANCE, y - PRESS_TOLERANCE],
                [x + PRESS_TOLERANCE, y + PRESS_TOLERANCE]
            ])
        )
    );
    // resize() fires moveend, so the first observation also reports the initial viewport.
    const resizeObserver = new ResizeObserver(() => isVisible() && map.resize());
    resizeObserver.observe(container);
    container.map = map;
    setIdle(false);
    loadResources();

    return {
        moveCamera: target =>
            target.bounds
                ? map.fitBounds(convertBounds(target.bounds), {padding: target.padding})
                : map.easeTo({center: target.center, zoom: target.zoom ?? map.getZoom()}),
        getClusterExpansionZoom: (sourceId, {properties}) =>
            map.getSource(sourceId).getClusterExpansionZoom(properties.cluster_id),
        getClusterLeaves: (sourceId, {properties}) =>
            map
                .getSource(sourceId)
                .getClusterLeaves(properties.cluster_id, properties.point_count, 0),
        setSources: nextSources => {
            sources = nextSources;
            drawSources();
        },
        removeMap: () => {
            state = 'removed';
            resizeObserver.disconnect();
            map.remove();
        }
    };
};
