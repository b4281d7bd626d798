import {createSlice} from '@reduxjs/toolkit';

const initialState = {hiddenEventIds: [], hiddenAuthorKeys: [], hiddenThumbnailUrls: []};

// Content that the user has hidden on this phone.
export const moderationSlice = createSlice({
    name: 'moderation',
    initialState,
    reducers: {
        hideEvent: (state, {payload: event}) => {
            state.hiddenEventIds.push(event.id);
            // Lists identify a dump's cover photo only by its URL.
            state.hiddenThumbnailUrls.push(...event.photos.map(photo => photo.thumbnailUrl));
        },
        hideAuthor: (state, {payload: authorKey}) => {
            state.hiddenAuthorKeys.push(authorKey);
        },
        clearHiddenContent: () => initialState
    },
    selectors: {
        selectHiddenContent: state => state,
        selectIsThumbnailHidden: (state, url) => state.hiddenThumbnailUrls.includes(url)
    }
});

export const {hideEvent, hideAuthor, clearHiddenContent} = moderationSlice.actions;
export const {selectHiddenContent, selectIsThumbnailHidden} = moderationSlice.selectors;
