import {v4 as generateUuid, validate as isUuid} from 'uuid';

const INSTALL_ID_KEY = 'installId';

/** @param {import('../services/types').Services} services */
export const loadInstallId = async ({storage, keychain}) => {
    const storedId = await storage.settings.getItem(INSTALL_ID_KEY);
    if (isUuid(storedId)) {
        return storedId;
    }
    // The iOS keychain survives a reinstall, and a new installation must start signed out.
    await keychain.clearSecret();
    const installId = generateUuid();
    await storage.settings.setItem(INSTALL_ID_KEY, installId);
    return installId;
};
