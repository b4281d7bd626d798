export const buildPointFeature = ({lat, lng}, properties = {}) => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties
});

export const buildFeatureCollection = features => ({type: 'FeatureCollection', features});

export const getFeaturePosition = feature => {
    const [lng, lat] = feature.geometry.coordinates;
    return {lat, lng};
};
