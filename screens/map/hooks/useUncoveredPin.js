import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectViewport} from '../../../reducers';
import {findUncoveringCenter} from '../findUncoveringCenter';

/** Pans the map when an overlay covers position. Returns the onLayout handlers that measure it. */
export const useUncoveredPin = (mapRef, position) => {
    const viewport = useSelector(selectViewport);
    const [mapHeight, setMapHeight] = useState(0);
    const [topHeight, setTopHeight] = useState(0);
    const [bottomHeight, setBottomHeight] = useState(0);

    const uncoverPin = useEffectEvent(() => {
        const layout = {
            mapHeight,
            uncoveredTop: topHeight,
            uncoveredBottom: mapHeight - bottomHeight
        };
        const center = viewport && findUncoveringCenter(position, viewport, layout);
        if (center) {
            mapRef.current.moveCamera({center});
        }
    });

    // bottomHeight changes when the card opens, and again when its dumps have loaded.
    useEffect(() => {
        if (position && mapHeight > 0) {
            uncoverPin();
        }
    }, [bottomHeight, mapHeight, position]);

    return {
        handleMapLayout: event => setMapHeight(event.nativeEvent.layout.height),
        handleTopLayout: event => setTopHeight(event.nativeEvent.layout.height),
        handleBottomLayout: event => setBottomHeight(event.nativeEvent.layout.height)
    };
};
