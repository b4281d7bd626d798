import {useDispatch, useSelector} from 'react-redux';
import {useRouteResult} from '../../../hooks';
import {selectStatusFilter, selectViewport, updateFilters} from '../../../reducers';
import {PIN_ZOOM} from '../../../utils/viewports';

/** Brings a report that was just submitted into view, whatever the viewport and the filter. */
export const useReportedPin = mapRef => {
    const dispatch = useDispatch();
    const viewport = useSelector(selectViewport);
    const statusFilter = useSelector(selectStatusFilter);

    useRouteResult('reportedPosition', position => {
        if (statusFilter === 'cleaned') {
            dispatch(updateFilters({status: 'all'}));
        }
        // At a lower zoom, a cluster would absorb the new pin.
        mapRef.current.moveCamera({
            center: position,
            zoom: Math.max(viewport?.zoom ?? 0, PIN_ZOOM)
        });
    });
};
