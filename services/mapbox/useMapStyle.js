import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

const buildFallbackStyle = color =>
    JSON.stringify({
        version: 8,
        glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
        sources: {},
        layers: [{id: 'background', type: 'background', paint: {'background-color': color}}]
    });

const MAP_STYLES = {
    light: {url: 'mapbox://styles/mapbox/light-v11', fallback: buildFallbackStyle('#f1f0ea')},
    dark: {url: 'mapbox://styles/mapbox/dark-v11', fallback: buildFallbackStyle('#1b2027')}
};

/**
 * Returns MapView's style props. Layers are added only to a loaded style, so a bundled one
 * replaces a style that is neither cached nor reachable, until the next reconnect or foreground.
 */
export const useMapStyle = colorScheme => {
    const {url, fallback} = MAP_STYLES[colorScheme];
    const loadedUrlRef = useRef(null);
    const [failedUrl, setFailedUrl] = useState(null);
    const hasFailed = failedUrl === url;

    useEffect(() => onlineManager.subscribe(isOnline => isOnline && setFailedUrl(null)), []);
    useEffect(() => focusManager.subscribe(isFocused => isFocused && setFailedUrl(null)), []);

    return {
        ...(hasFailed ? {styleJSON: fallback} : {styleURL: url}),
        onDidFinishLoadingStyle: () => {
            loadedUrlRef.current = hasFailed ? null : url;
        },
        // This also fires for each missing tile or glyph of a style that has loaded.
        onMapLoadingError: () => {
            if (loadedUrlRef.current !== url) {
                setFailedUrl(url);
            }
        }
    };
};
