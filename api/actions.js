import {buildAuthorizationHeader} from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<import('./schema').UploadedPhoto>} */
export const uploadPhoto = async (client, {part, token}) => {
    const form = new FormData();
    form.append('file', part);
    const options = {headers: buildAuthorizationHeader(token), timeout: UPLOAD_TIMEOUT_MS};
    return (await client.postForm('/photos', form, options)).data;
};

/**
 * @param {import('axios').AxiosInstance} client
 * @param {object} request
 * @param {import('./schema').CreateAction | import('./schema').UpdateAction |
 *     import('./schema').CleanAction} request.action
 * @param {?string} request.token
 * @returns {Promise<import('./schema').ActionResult>}
 */
export const submitAction = async (client, {action, token}) =>
    (await client.post('/actions', action, {headers: buildAuthorizationHeader(token)})).data;
