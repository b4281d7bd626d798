import {AxiosError} from 'axios';

export const createHttpError = (config, {status, data, headers = {}}) =>
    new AxiosError(`HTTP ${status}`, undefined, config, null, {status, data, headers, config});

/** Wraps an axios adapter with the simulator's airplane mode and server errors. */
export const simulateNetwork = (simulator, httpAdapter) => async config => {
    const {isAirplaneMode, hasServerErrors} = simulator.getState();
    if (isAirplaneMode) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (hasServerErrors) {
        const data = {code: 'internal_error', message: 'simulated server error'};
        throw createHttpError(config, {status: 500, data});
    }
    return httpAdapter(config);
};
