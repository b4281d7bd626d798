import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {
    deviceSlice,
    filtersSlice,
    mapSlice,
    moderationSlice,
    notificationsSlice,
    sessionSlice,
    settingsSlice
} from '../reducers';

// A change to the shape of a persisted slice needs a new version and a migration.
const FORMAT_VERSION = 1;
const PERSISTED_SLICES = [filtersSlice, mapSlice, moderationSlice, settingsSlice];

const rootReducer = combineSlices(
    ...PERSISTED_SLICES,
    deviceSlice,
    notificationsSlice,
    sessionSlice
);

/** Resolves with a store whose persisted slices have been read from storage. */
export const loadStore = async storage => {
    const persistConfig = {
        key: 'root',
        version: FORMAT_VERSION,
        storage,
        whitelist: PERSISTED_SLICES.map(slice => slice.name),
        // After the default timeout of 5 s, redux-persist overwrites the stored state.
        timeout: 0
    };
    const store = configureStore({
        reducer: persistReducer(persistConfig, rootReducer),
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                // Immer already freezes the state.
                immutableCheck: false,
                serializableCheck: {
                    ignoredActions: [FLUSH, PERSIST, REHYDRATE],
                    warnAfter: Infinity
                }
            })
    });
    await new Promise(resolve => persistStore(store, null, resolve));
    return store;
};
