import {buildAuthorizationHeader} from './client';

/** @typedef {Promise<import('./schema').AuthSession>} AuthSessionPromise */

const SIGN_IN_TIMEOUT_MS = 15_000;

// No token is sent, so the 401 of a wrong password cannot expire the current session.
const postCredentials = async (client, path, body) => {
    const options = {headers: buildAuthorizationHeader(null), timeout: SIGN_IN_TIMEOUT_MS};
    return (await client.post(path, body, options)).data;
};

/** @returns {AuthSessionPromise} */
export const createAccount = (client, {email, password, displayName, locale}) =>
    postCredentials(client, '/auth/signup', {email, password, displayName, locale});

/** @returns {AuthSessionPromise} */
export const signInWithPassword = (client, {email, password}) =>
    postCredentials(client, '/auth/login', {email, password});

/** @returns {AuthSessionPromise} */
export const signInWithFacebook = (client, {credentials, locale}) =>
    postCredentials(client, '/auth/facebook', {...credentials, locale});

export const requestResetCode = (client, {email}) =>
    postCredentials(client, '/auth/reset', {email});

/** @returns {AuthSessionPromise} */
export const confirmReset = (client, {email, code, password}) =>
    postCredentials(client, '/auth/reset/confirm', {email, code, password});

/** @returns {AuthSessionPromise} */
export const refreshToken = async client => (await client.post('/auth/refresh')).data;
