import {createSerializer} from '../utils/createSerializer';

// Set while the keychain holds a session that has ended but could not be erased.
const STALE_MARKER_KEY = 'hasStaleSession';

/**
 * Keeps {token, user} in the keychain. No method rejects.
 *
 * @param {import('../services/types').Services} services
 */
export const createSessionStorage = ({keychain, storage: {settings}}) => {
    // The keychain does not guarantee the order of concurrent calls.
    const serializeCalls = createSerializer();

    const clearSession = async () => {
        try {
            await keychain.clearSecret();
        } catch {
            await settings.setItem(STALE_MARKER_KEY, 'true').catch(() => {});
        }
    };

    const readSession = async () => {
        if (await settings.getItem(STALE_MARKER_KEY).catch(() => null)) {
            await clearSession();
            return null;
        }
        try {
            return JSON.parse(await keychain.readSecret());
        } catch {
            // Android cannot decrypt the entry after some system changes.
            return null;
        }
    };

    const writeSession = async authSession => {
        try {
            await keychain.writeSecret(JSON.stringify(authSession));
            await settings.removeItem(STALE_MARKER_KEY);
        } catch {
            // The session still works in memory.
        }
    };

    return {
        readSession,
        writeSession: serializeCalls(writeSession),
        clearSession: serializeCalls(clearSession)
    };
};
