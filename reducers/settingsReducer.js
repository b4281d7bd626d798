import {createSlice} from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
    name: 'settings',
    // A language or units of null follows the system.
    initialState: {language: null, units: null, hasCompletedOnboarding: false},
    reducers: {
        updateSettings: (state, {payload: changes}) => ({...state, ...changes})
    },
    selectors: {
        selectSettings: state => state
    }
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
