import {createSlice} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
    name: 'device',
    initialState: {lastFix: null, permissions: {}},
    reducers: {
        setLastFix: (state, {payload: fix}) => {
            state.lastFix = fix;
        },
        setPermissionStatus: (state, {payload: {name, status}}) => {
            // Android reports a denial only to the request; later checks answer 'undetermined'.
            if (status !== 'undetermined' || state.permissions[name] !== 'denied') {
                state.permissions[name] = status;
            }
        }
    },
    selectors: {
        selectLastFix: state => state.lastFix,
        selectPermissionStatus: (state, name) => state.permissions[name] ?? null
    }
});

export const {setLastFix, setPermissionStatus} = deviceSlice.actions;
export const {selectLastFix, selectPermissionStatus} = deviceSlice.selectors;
