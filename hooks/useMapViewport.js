import {selectViewport} from '../reducers';
import {useServices} from '../services/ServicesContext';
import {useFocusedSelector} from './useFocusedSelector';

/** Null until the map has been shown. A stored viewport is ignored if there is no map to move. */
export const useMapViewport = () => {
    const {MapView} = useServices();
    const viewport = useFocusedSelector(selectViewport);
    return MapView && viewport;
};
