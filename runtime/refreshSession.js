import {refreshToken} from '../api/auth';

/** Extends the token's 30 days. On failure the old token stays, or a 401 has expired it. */
export const refreshSession = async ({client, session}) => {
    const oldToken = session.getToken();
    if (!oldToken) {
        return;
    }
    const authSession = await refreshToken(client).catch(() => null);
    // The user can sign out while the request is in flight.
    if (authSession?.token && session.getToken() === oldToken) {
        await session.saveSession(authSession);
    }
};
