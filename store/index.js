import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {PERSIST, persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {
    deviceSlice,
    filtersSlice,
    mapSlice,
    moderationSlice,
    notificationsSlice,
    sessionSlice,
    settingsSlice
} from '../reducers';

// A change to an existing field of a persisted slice needs a new version and a migration.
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
    let persistor;
    // After a failed read, redux-persist would overwrite the stored state with the defaults.
    const getItem = key => storage.getItem(key).catch(() => persistor.pause());
    const persistConfig = {
        key: 'root',
        version: FORMAT_VERSION,
        storage: {getItem, setItem: (key, value) => storage.setItem(key, value)},
        // A field that is missing from a stored slice keeps its default.
        stateReconciler: autoMergeLevel2,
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
                    ignoredActions: [PERSIST, REHYDRATE],
                    warnAfter: Infinity
                }
            })
    });
    await new Promise(resolve => {
        persistor = persistStore(store, null, resolve);
    });
    return store;
};
