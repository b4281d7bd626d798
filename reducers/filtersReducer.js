import {createSlice} from '@reduxjs/toolkit';
import {toggleItem} from '../utils/toggleItem';

const initialState = {
    status: 'all',
    /** 'map' or 'country'. country is remembered, but ignored, while area is 'map'. */
    area: 'map',
    country: null,
    types: [],
    sizes: [],
    /** 'distance' or 'date' */
    sort: 'distance'
};

// Map, Dump List and Export share these filters. Empty types or sizes match every dump.
export const filtersSlice = createSlice({
    name: 'filters',
    initialState,
    reducers: {
        updateFilters: (state, {payload: changes}) => ({...state, ...changes}),
        toggleTypeFilter: (state, {payload: type}) => {
            state.types = toggleItem(state.types, type);
        },
        toggleSizeFilter: (state, {payload: size}) => {
            state.sizes = toggleItem(state.sizes, size);
        },
        clearFilters: ({country, sort}) => ({...initialState, country, sort})
    },
    selectors: {
        selectFilters: state => state,
        selectStatusFilter: state => state.status,
        selectHasActiveFilters: ({status, area, types, sizes}) =>
            status !== 'all' || area !== 'map' || types.length > 0 || sizes.length > 0
    }
});

export const {updateFilters, toggleTypeFilter, toggleSizeFilter, clearFilters} =
    filtersSlice.actions;
export const {selectFilters, selectStatusFilter, selectHasActiveFilters} = filtersSlice.selectors;
