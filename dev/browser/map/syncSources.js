const listLayers = sources =>
    sources.flatMap(({id, layers}) => layers.map(layer => ({...layer, source: id})));

// Without a glyphs URL, MapLibre draws text with a font of the page.
const applyPageFont = layer =>
    layer.layout?.['text-font']
        ? {...layer, layout: {...layer.layout, 'text-font': ['Montserrat-SemiBold']}}
        : layer;

const buildSourceSpecification = ({data, cluster}) => ({
    type: 'geojson',
    data,
    ...(cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoom: cluster.maxZoom,
        clusterProperties: cluster.properties,
        maxzoom: cluster.maxZoom + 1
    })
});

/** Changes the map from previousSources to sources. Both are lists of MapSource. */
export const syncSources = (map, previousSources, sources) => {
    const previousLayers = listLayers(previousSources);
    const layers = listLayers(sources);
    const haveLayersChanged = JSON.stringify(layers) !== JSON.stringify(previousLayers);

    if (haveLayersChanged) {
        previousLayers.forEach(layer => map.removeLayer(layer.id));
    }
    previousSources
        .filter(previous => !sources.some(source => source.id === previous.id))
        .forEach(previous => map.removeSource(previous.id));
    for (const source of sources) {
        const previous = previousSources.find(({id}) => id === source.id);
        if (!previous) {
            map.addSource(source.id, buildSourceSpecification(source));
        } else if (previous.data !== source.data) {
            map.getSource(source.id).setData(source.data);
        }
    }
    if (haveLayersChanged) {
        layers.forEach(layer => map.addLayer(applyPageFont(layer)));
    }
};
