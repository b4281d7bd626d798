import {createSlice} from '@reduxjs/toolkit';

// Map, Dump List and Export share these filters. Empty types or sizes match every dump.
export const filtersSlice = createSlice({
    name: 'filters',
    initialState: {
        status: 'all',
        area: 'map',
        country: null,
        types: [],
        sizes: [],
        sort: 'distance'
    },
    reducers: {
        updateFilters: (state, {payload: changes}) => ({...state, ...changes})
    },
    selectors: {
        selectFilters: state => state,
        selectStatusFilter: state => state.status
    }
});

export const {updateFilters} = filtersSlice.actions;
export const {selectFilters, selectStatusFilter} = filtersSlice.selectors;
