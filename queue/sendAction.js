/** One attempt to send one action: its photos first, then the action itself. */

import {submitAction, uploadPhoto} from '../api/actions';
import {ApiError} from '../api/ApiError';

const PLACE_NAME_TIMEOUT_MS = 3_000;
const MAX_PLACE_NAME_LENGTH = 200;

export const clearStorageKeys = photos => photos.map(photo => ({...photo, storageKey: null}));

/** Resolves with null after PLACE_NAME_TIMEOUT_MS, and on any error. */
const findPlaceName = async (reverseGeocoder, {lat, lng}) => {
    let timer;
    const timeout = new Promise(resolve => {
        timer = setTimeout(resolve, PLACE_NAME_TIMEOUT_MS);
    });
    try {
        const name = await Promise.race([reverseGeocoder.findPlaceName({lat, lng}), timeout]);
        return name ? [...name].slice(0, MAX_PLACE_NAME_LENGTH).join('') : null;
    } catch {
        return null;
    } finally {
        clearTimeout(timer);
    }
};

// A misconfigured proxy can answer 200 with no body, or with JSON of its own.
const requireField = (body, fieldName) => {
    if (!body?.[fieldName]) {
        const message = `response has no ${fieldName}`;
        throw new ApiError({status: null, code: 'network', message});
    }
};

const uploadStoredPhoto = async (photo, {client, files, token}) => {
    const part = await files.createUploadPart(photo.fileName);
    if (!part) {
        const message = `photo file ${photo.fileName} is missing`;
        throw new ApiError({status: null, code: 'photo_missing', message});
    }
    const uploadedPhoto = await uploadPhoto(client, {part, token});
    requireField(uploadedPhoto, 'storageKey');
    return {...photo, storageKey: uploadedPhoto.storageKey};
};

const buildRequestBody = action => ({
    ...action.payload,
    ...(action.kind === 'create' && action.location),
    localId: action.localId,
    kind: action.kind,
    photos: action.photos.map(({storageKey, takenAt}) => ({storageKey, takenAt})),
    ageSeconds: (Date.now() - Date.parse(action.createdAt)) / 1000
});

const uploadAndSubmit = async (initialAction, dependencies) => {
    const {actionStore, client, isCancelled, reverseGeocoder, token} = dependencies;
    let action = initialAction;
    const saveProgress = fields => {
        action = {...action, ...fields};
        return actionStore.updateAction(action.localId, fields);
    };

    for (const photo of initialAction.photos.filter(({storageKey}) => !storageKey)) {
        if (isCancelled()) {
            return null;
        }
        const uploadedPhoto = await uploadStoredPhoto(photo, dependencies);
        await saveProgress({
            photos: action.photos.map(other => (other === photo ? uploadedPhoto : other))
        });
    }
    if (action.kind === 'create' && !action.location.placeName) {
        const placeName = await findPlaceName(reverseGeocoder, action.location);
        await saveProgress({location: {...action.location, placeName}});
    }
    if (isCancelled()) {
        return null;
    }

    const result = await submitAction(client, {action: buildRequestBody(action), token});
    requireField(result, 'eventId');
    await actionStore.completeAction(action, result);
    return result;
};

/**
 * @param {import('./types').QueuedAction} action
 * @returns {Promise<?import('../api/schema').ActionResult>} Null if the action was discarded, or
 *     its owner signed out, before it was submitted.
 */
export const sendAction = async (action, dependencies) => {
    try {
        return await uploadAndSubmit(action, dependencies);
    } catch (error) {
        if (error.code !== 'photo_not_found') {
            throw error;
        }
        // The uploads of an earlier attempt expire after 24 hours.
        return uploadAndSubmit({...action, photos: clearStorageKeys(action.photos)}, dependencies);
    }
};
