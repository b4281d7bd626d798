import {throwIfStorageFull} from '../fakes/deviceFakes';

const createKeyValueStore = (simulator, name) => {
    const prefix = `${name}/`;
    return {
        getItem: async key => localStorage.getItem(prefix + key),
        setItem: async (key, value) => {
            if (name === 'queue') {
                throwIfStorageFull(simulator);
            }
            localStorage.setItem(prefix + key, value);
        },
        removeItem: async key => localStorage.removeItem(prefix + key),
        getAllKeys: async () =>
            Object.keys(localStorage)
                .filter(key => key.startsWith(prefix))
                .map(key => key.slice(prefix.length))
    };
};

export const createFakeStorage = simulator => ({
    queue: createKeyValueStore(simulator, 'queue'),
    settings: createKeyValueStore(simulator, 'settings'),
    cache: createKeyValueStore(simulator, 'cache')
});

export const createFakeKeychain = () => ({
    readSecret: async () => localStorage.getItem('keychain'),
    writeSecret: async secret => localStorage.setItem('keychain', secret),
    clearSecret: async () => localStorage.removeItem('keychain')
});
