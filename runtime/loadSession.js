import {resetCallerQueries} from '../api/invalidation';
import {expireUser, selectUser, setUser} from '../reducers';

// Android cannot decrypt the entry after some system changes; the user then signs in again.
const readStoredSession = async keychain => {
    try {
        return JSON.parse(await keychain.readSecret());
    } catch {
        return null;
    }
};

/** Restores the session. The keychain holds {token, user}; the store holds only the user. */
export const loadSession = async ({keychain, store, queryClient}) => {
    const storedSession = await readStoredSession(keychain);
    let token = storedSession?.token ?? null;
    store.dispatch(setUser(storedSession?.user ?? null));

    const getUserId = () => selectUser(store.getState())?.id ?? null;

    /** @param {import('../api/schema').AuthSession} authSession */
    const saveSession = async authSession => {
        await keychain.writeSecret(JSON.stringify(authSession));
        const isNewUser = authSession.user.id !== getUserId();
        token = authSession.token;
        store.dispatch(setUser(authSession.user));
        if (isNewUser) {
            resetCallerQueries(queryClient);
        }
    };

    const endSession = async storeAction => {
        token = null;
        store.dispatch(storeAction);
        resetCallerQueries(queryClient);
        await keychain.clearSecret();
    };

    return {
        getToken: () => token,
        getUserId,
        saveSession,
        /** Ignores a user who has signed out while the request was in flight. */
        saveUser: async user => {
            if (user.id === getUserId()) {
                await saveSession({token, user});
            }
        },
        signOut: () => endSession(setUser(null)),
        /** Ignores a rejectedToken that has already been replaced. */
        expireToken: async rejectedToken => {
            if (rejectedToken === token) {
                await endSession(expireUser());
            }
        }
    };
};
