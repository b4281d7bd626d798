import {resetCallerQueries} from '../api/invalidation';
import {clearNewBadges, expireUser, selectUser, setUser} from '../reducers';
import {createEmitter} from '../utils/createEmitter';

/** Restores the session. The store holds only its user, never its token. */
export const loadSession = async ({sessionStorage, store, queryClient}) => {
    const storedSession = await sessionStorage.readSession();
    const accountDeletions = createEmitter();
    let token = storedSession?.token ?? null;
    store.dispatch(setUser(storedSession?.user ?? null));

    const getUserId = () => selectUser(store.getState())?.id ?? null;

    /** @param {import('../api/schema').AuthSession} authSession */
    const saveSession = async authSession => {
        const isNewUser = authSession.user.id !== getUserId();
        token = authSession.token;
        store.dispatch(setUser(authSession.user));
        if (isNewUser) {
            resetCallerQueries(queryClient);
        }
        // Last, so that a sign-out during the write is not undone.
        await sessionStorage.writeSession(authSession);
    };

    const endSession = async storeAction => {
        token = null;
        store.dispatch(storeAction);
        store.dispatch(clearNewBadges());
        resetCallerQueries(queryClient);
        await sessionStorage.clearSession();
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
        expireToken: async (rejectedToken, errorCode) => {
            if (rejectedToken !== token) {
                return;
            }
            if (errorCode === 'account_deleted') {
                accountDeletions.emit(getUserId());
                await endSession(setUser(null));
            } else {
                await endSession(expireUser());
            }
        },
        /** Reports a deletion on another device, or one whose response was lost, by user id. */
        subscribeToAccountDeletion: accountDeletions.subscribe
    };
};
