import axios from 'axios';
import {createContext, useContext} from 'react';
import {ApiError, convertToApiError} from './ApiError';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Overrides the session's token for one request. A token of null sends no header. */
export const buildAuthorizationHeader = token => ({
    Authorization: token ? `Bearer ${token}` : false
});

// axios leaves a body that is not JSON as a string. Cached, it would crash the screens that read it.
const rejectUnparsedBody = response => {
    if (typeof response.data === 'string' && response.data !== '') {
        throw new ApiError({status: null, code: 'network', message: 'response body is not JSON'});
    }
    return response;
};

/**
 * Returns an axios instance that rejects with ApiError.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} options.httpAdapter
 * @param {string} options.installId
 * @param {object} options.session
 * @param {() => ?string} options.session.getToken
 * @param {(token: string, errorCode: string) => Promise<void>} options.session.expireToken
 */
export const createApiClient = ({apiUrl, httpAdapter, installId, session}) => {
    const client = axios.create({
        baseURL: apiUrl,
        adapter: httpAdapter,
        timeout: DEFAULT_TIMEOUT_MS,
        headers: {'X-Install-Id': installId}
    });

    client.interceptors.request.use(request => {
        if (!request.headers.has('Authorization')) {
            request.headers.set(buildAuthorizationHeader(session.getToken()));
        }
        return request;
    });

    client.interceptors.response.use(rejectUnparsedBody, async error => {
        const authorization = error.config?.headers.get('Authorization');
        const apiError = convertToApiError(error);
        if (apiError.status === 401 && authorization) {
            await session.expireToken(authorization.replace('Bearer ', ''), apiError.code);
        }
        throw apiError;
    });

    return client;
};

export const ApiClientContext = createContext(null);

/** @returns {import('axios').AxiosInstance} */
export const useApiClient = () => useContext(ApiClientContext);
