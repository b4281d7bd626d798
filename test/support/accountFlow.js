import {loadActionStore} from '../../queue/actionStore';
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

/** Stores one unsent action of app.user for each of drafts. Call it before app.launch. */
export const storeUnsentActions = async ({services, user}, drafts) => {
    const store = await loadActionStore({storage: services.storage.queue, files: services.files});
    for (const [index, draft] of drafts.entries()) {
        await store.addAction({
            ownerId: user.id,
            payload: {anonymous: false, size: 'bag', types: ['plastic']},
            location: {lat: 48 + index, lng: 17, placeName: null},
            photos: [{uri: 'file:///cache/camera.jpg', takenAt: new Date().toISOString()}],
            ...draft
        });
    }
};
