import {isWithinBounds} from '../../utils/viewports';

/**
 * Returns what the map must say about the dumps inside bounds, or null if the pins say it all.
 *
 * @param {ReturnType<import('../components/map').useDumpSource>} dumps
 * @returns {?('loading' | 'cached' | 'failed' | 'empty' | 'noMatch')}
 */
export const getMapStatus = ({tilesQuery, matchingPoints}, bounds) => {
    const {points, isLoading, isSuccess, error} = tilesQuery;
    const isVisible = point => isWithinBounds(point, bounds);

    if (isLoading) {
        // Over visible pins, only a retry is announced; otherwise every pan would flash a hint.
        return error || !matchingPoints.some(isVisible) ? 'loading' : null;
    }
    if (error) {
        return points.length > 0 ? 'cached' : 'failed';
    }
    if (!isSuccess || matchingPoints.some(isVisible)) {
        return null;
    }
    return points.some(isVisible) ? 'noMatch' : 'empty';
};
