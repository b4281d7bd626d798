import {createSlice} from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
    name: 'notifications',
    initialState: {toast: null, newBadgeCodes: []},
    reducers: {
        /** payload: {title: string, message?: string, tone?: 'success' | 'info' | 'error'} */
        showToast: (state, {payload}) => {
            state.toast = {tone: 'success', ...payload};
        },
        dismissToast: state => {
            state.toast = null;
        },
        addNewBadges: (state, {payload: codes}) => {
            state.newBadgeCodes.push(...codes);
        },
        clearNewBadges: state => {
            state.newBadgeCodes = [];
        },
        dismissNewBadge: state => {
            state.newBadgeCodes.shift();
        }
    },
    selectors: {
        selectToast: state => state.toast,
        selectNewBadgeCode: state => state.newBadgeCodes[0] ?? null
    }
});

export const {showToast, dismissToast, addNewBadges, clearNewBadges, dismissNewBadge} =
    notificationsSlice.actions;
export const {selectToast, selectNewBadgeCode} = notificationsSlice.selectors;
