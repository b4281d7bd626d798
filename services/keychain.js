import * as Keychain from 'react-native-keychain';

const service = 'org.greenpin.app.session';

/** @returns {import('./types').Keychain} */
export const createKeychain = () => ({
    readSecret: async () => {
        const credentials = await Keychain.getGenericPassword({service});
        return credentials ? credentials.password : null;
    },
    writeSecret: async secret => {
        const result = await Keychain.setGenericPassword('session', secret, {
            service,
            accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        });
        if (!result) {
            throw new Error(`setGenericPassword stored nothing for service ${service}`);
        }
    },
    clearSecret: async () => {
        await Keychain.resetGenericPassword({service});
    }
});
