import {createSlice} from '@reduxjs/toolkit';

export const mapSlice = createSlice({
    name: 'map',
    // viewport is null until the map has been shown.
    initialState: {viewport: null},
    reducers: {
        setViewport: (state, {payload: viewport}) => ({viewport})
    },
    selectors: {
        selectViewport: state => state.viewport
    }
});

export const {setViewport} = mapSlice.actions;
export const {selectViewport} = mapSlice.selectors;
