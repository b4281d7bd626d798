import {MAX_MAP_ZOOM} from '../../utils/viewports';
import {DUMP_SOURCE_ID} from '../components';

// After two zoom levels, a tile's grid cell still fits on the screen.
const CELL_ZOOM_STEP = 2;
// At exactly the expansion zoom, the parts of a cluster almost touch.
const EXPANSION_ZOOM_MARGIN = 0.5;

const listDumpIds = (features, status) =>
    features
        .filter(({properties}) => properties.status === status)
        .map(({properties}) => properties.dumpId);

/**
 * Resolves with the zoom that splits cluster or, if none does, with its dumps, reported first.
 *
 * @param {import('../../services/mapTypes').MapHandle} map
 * @returns {Promise<{zoom: number} | {dumpIds: string[]}>}
 */
export const resolveClusterPress = async (map, cluster, currentZoom) => {
    const {dumpCount, point_count: pointCount} = cluster.properties;
    // Only the tiles of a higher zoom know where the dumps of a grid cell are.
    if (pointCount !== dumpCount) {
        return {zoom: Math.min(currentZoom + CELL_ZOOM_STEP, MAX_MAP_ZOOM)};
    }
    const expansionZoom = await map.getClusterExpansionZoom(DUMP_SOURCE_ID, cluster);
    if (expansionZoom <= MAX_MAP_ZOOM) {
        return {zoom: Math.min(expansionZoom + EXPANSION_ZOOM_MARGIN, MAX_MAP_ZOOM)};
    }
    const leaves = await map.getClusterLeaves(DUMP_SOURCE_ID, cluster);
    return {dumpIds: [...listDumpIds(leaves, 'reported'), ...listDumpIds(leaves, 'cleaned')]};
};
