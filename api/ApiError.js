export class ApiError extends Error {
    name = 'ApiError';

    /**
     * @param {object} details
     * @param {?number} details.status Null if no HTTP response arrived.
     * @param {string} details.code The server's error code, or 'network' without a response.
     * @param {string} [details.message]
     * @param {?number} [details.retryAfterSeconds]
     */
    constructor({status, code, message = code, retryAfterSeconds = null}) {
        super(message);
        this.status = status;
        this.code = code;
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

/** @param {import('axios').AxiosError} error */
export const convertToApiError = ({response, message}) => {
    if (!response) {
        return new ApiError({status: null, code: 'network', message});
    }
    // A proxy's error page has no {code, message} body.
    return new ApiError({
        status: response.status,
        code: response.data?.code ?? 'unexpected',
        message: response.data?.message ?? message,
        retryAfterSeconds: Number(response.headers['retry-after']) || null
    });
};
