import {toggleSizeFilter, toggleTypeFilter} from '../../../reducers';
import {DUMP_SIZES, WASTE_TYPES} from '../../../utils/dumpAttributes';
import {SIZE_ICONS, WASTE_TYPE_ICONS} from '../theme';

/**
 * @typedef {object} FilterOption
 * @property {string} label
 * @property {string} icon
 * @property {string} [tone]
 * @property {boolean} isSelected
 * @property {object} toggleAction The Redux action that inverts isSelected.
 */

/** @returns {FilterOption[]} */
export const listTypeOptions = (t, selectedTypes) =>
    WASTE_TYPES.map(type => ({
        label: t(`dump.type.${type}`),
        icon: WASTE_TYPE_ICONS[type],
        tone: type === 'hazardous' ? 'warning' : 'success',
        isSelected: selectedTypes.includes(type),
        toggleAction: toggleTypeFilter(type)
    }));

/** @returns {FilterOption[]} */
export const listSizeOptions = (t, selectedSizes) =>
    DUMP_SIZES.map(size => ({
        label: t(`dump.size.${size}`),
        icon: SIZE_ICONS[size],
        isSelected: selectedSizes.includes(size),
        toggleAction: toggleSizeFilter(size)
    }));
