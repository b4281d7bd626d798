import {createSlice} from '@reduxjs/toolkit';

// runtime/loadSession.js dispatches these actions; it also holds the token.
export const sessionSlice = createSlice({
    name: 'session',
    initialState: {user: null, expiredUser: null},
    reducers: {
        setUser: (state, {payload: user}) => ({user, expiredUser: null}),
        expireUser: state => ({user: null, expiredUser: state.user})
    },
    selectors: {
        selectUser: state => state.user,
        selectExpiredUser: state => state.expiredUser
    }
});

export const {setUser, expireUser} = sessionSlice.actions;
export const {selectUser, selectExpiredUser} = sessionSlice.selectors;
