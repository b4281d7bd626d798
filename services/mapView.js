import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import MapboxView from './mapbox/MapboxView';

const initializeMapbox = async accessToken => {
    await setAccessToken(accessToken);
    // On Android this creates a native map, which crashes without the token.
    setTelemetryEnabled(false);
};

/**
 * Returns the MapView service, or null for a blank accessToken, on which Android would crash.
 *
 * @param {string} [accessToken]
 * @returns {import('./types').Services['MapView']}
 */
export const createMapView = accessToken => {
    if (!accessToken?.trim()) {
        return null;
    }
    const initialization = initializeMapbox(accessToken.trim());
    const MapView = props => <MapboxView initialization={initialization} {...props} />;
    return MapView;
};
