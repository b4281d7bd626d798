import {selectFilters} from '../reducers';
import {useFocusedSelector} from './useFocusedSelector';
import {useMapViewport} from './useMapViewport';

/** @returns {import('../api/search').DumpFilter} */
export const useDumpFilter = () => {
    const {status, area, country, types, sizes} = useFocusedSelector(selectFilters);
    const viewport = useMapViewport();
    return {status, types, sizes, ...(area === 'country' ? {country} : {bounds: viewport?.bounds})};
};
