import {projectLatitude, unprojectLatitude} from '../../utils/mercator';

const WORLD_SIZE_AT_ZOOM_0 = 512;
const SELECTED_PIN_HEIGHT = 62;

/**
 * Returns the map centre that puts the pin at position between the overlays, or null if it is
 * there already. layout is in points; uncoveredTop and uncoveredBottom count from the map's top.
 *
 * @param {import('../../services/types').Position} position
 * @param {import('../../services/mapTypes').Viewport} viewport
 * @param {{mapHeight: number, uncoveredTop: number, uncoveredBottom: number}} layout
 */
export const findUncoveringCenter = (
    position,
    {center, zoom},
    {mapHeight, uncoveredTop, uncoveredBottom}
) => {
    const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
    const projectedY = projectLatitude(position.lat);
    const tipY = mapHeight / 2 + (projectedY - projectLatitude(center.lat)) * worldSize;
    const minTipY = uncoveredTop + SELECTED_PIN_HEIGHT;
    if (tipY >= minTipY && tipY <= uncoveredBottom) {
        return null;
    }
    // On a short screen the pin goes beside the buttons, which are above the card on the right.
    const targetTipY = Math.max(minTipY, (minTipY + uncoveredBottom) / 2);
    return {
        lat: unprojectLatitude(projectedY - (targetTipY - mapHeight / 2) / worldSize),
        lng: position.lng
    };
};
