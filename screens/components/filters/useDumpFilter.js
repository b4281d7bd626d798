import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useServices} from '../../../hooks';
import {selectFilters, selectViewport} from '../../../reducers';

/** Keeps its last value while the screen is hidden, so that panning the map costs it nothing. */
export const useFocusedSelector = selector => {
    const isFocused = useIsFocused();
    return useSelector(selector, (previous, next) => !isFocused || previous === next);
};

/** Null until the map has been shown. A stored viewport is ignored if there is no map to move. */
export const useMapViewport = () => {
    const {MapView} = useServices();
    const viewport = useFocusedSelector(selectViewport);
    return MapView && viewport;
};

/** @returns {import('../../../api/search').DumpFilter} */
export const useDumpFilter = () => {
    const {status, area, country, types, sizes} = useFocusedSelector(selectFilters);
    const viewport = useMapViewport();
    return {status, types, sizes, ...(area === 'country' ? {country} : {bounds: viewport?.bounds})};
};
