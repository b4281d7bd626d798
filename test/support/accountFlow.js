import {PASSWORD} from '../standInServer/createDatabase';
import {enterText, pressControl} from './createTestApp';

export const enterCredentials = async ({email = 'jana@example.org', password = PASSWORD} = {}) => {
    await enterText('E-mail', email);
    await enterText('Password', password);
};

export const submitCredentials = async credentials => {
    await enterCredentials(credentials);
    await pressControl('Sign in');
};

export const readStoredUser = async app =>
    JSON.parse(await app.services.keychain.readSecret())?.user ?? null;
