import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useTilesQuery} from '../../../api/tiles';
import {selectStatusFilter} from '../../../reducers';
import {useTheme} from '../theme';
import {buildDumpSource} from './sources';

/**
 * Returns the clustered dumps around bounds that match the status filter:
 * `<MapView sources={[source]} images={MAP_IMAGES} />`. Filtering makes no request.
 *
 * @param {?import('../../../services/mapTypes').Bounds} bounds
 */
export const useDumpSource = bounds => {
    const {colors} = useTheme();
    const status = useSelector(selectStatusFilter);
    const tilesQuery = useTilesQuery(bounds);

    const matchingPoints = useMemo(
        () => tilesQuery.points.filter(point => status === 'all' || point.status === status),
        [status, tilesQuery.points]
    );
    const source = useMemo(() => buildDumpSource(matchingPoints, colors), [colors, matchingPoints]);

    return {source, matchingPoints, tilesQuery};
};
