import {v4 as generateUuid, validate as isUuid} from 'uuid';

const INSTALL_ID_KEY = 'installId';

/** @param {import('../services/types').KeyValueStore} storage */
export const loadInstallId = async (storage, sessionStorage) => {
    const newId = generateUuid();
    try {
        const storedId = await storage.getItem(INSTALL_ID_KEY);
        if (isUuid(storedId)) {
            return storedId;
        }
        // The iOS keychain survives a reinstall, and a new installation must start signed out.
        await sessionStorage.clearSession();
        await storage.setItem(INSTALL_ID_KEY, newId);
    } catch {
        // With full or unreadable storage, newId lasts for this launch only.
    }
    return newId;
};
