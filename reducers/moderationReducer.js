import {createSlice} from '@reduxjs/toolkit';

const initialState = {hiddenEventIds: [], hiddenAuthorKeys: [], hiddenThumbnailUrls: []};

const addMissingItems = (list, items) => list.push(...items.filter(item => !list.includes(item)));

// Content that the user has hidden on this phone.
export const moderationSlice = createSlice({
    name: 'moderation',
    initialState,
    reducers: {
        hideEvent: (state, {payload: eventId}) => {
            addMissingItems(state.hiddenEventIds, [eventId]);
        },
        hideAuthor: (state, {payload: authorKey}) => {
            addMissingItems(state.hiddenAuthorKeys, [authorKey]);
        },
        hideThumbnails: (state, {payload: urls}) => {
            addMissingItems(state.hiddenThumbnailUrls, urls);
        },
        clearHiddenContent: () => initialState
    },
    selectors: {
        selectHiddenContent: state => state,
        selectIsThumbnailHidden: (state, url) => state.hiddenThumbnailUrls.includes(url)
    }
});

export const {hideEvent, hideAuthor, hideThumbnails, clearHiddenContent} = moderationSlice.actions;
export const {selectHiddenContent, selectIsThumbnailHidden} = moderationSlice.selectors;
