/** Inspects and alters the stand-in server. An operationId is one of openapi.json. */

import {HttpError} from '../standInServer/HttpError';

export const getLastQuery = (server, operationId) => server.listRequests(operationId).at(-1).query;

export const holdRequests = (server, operationId) => {
    server.handlers[operationId] = () => new Promise(() => {});
};

export const refuseRequests = (server, operationId, {status, code}) => {
    server.handlers[operationId] = () => Promise.reject(new HttpError(status, code));
};

/** The server reads its data at once, and answers after delayMs. */
export const delayResponses = (server, operationId, delayMs) => {
    const handleRequest = server.handlers[operationId];
    server.handlers[operationId] = request => {
        const response = handleRequest(request);
        return new Promise(resolve => setTimeout(resolve, delayMs, response));
    };
};

/** Every accepted action earns the badges with the codes awardedBadges. */
export const awardBadges = (server, awardedBadges) => {
    const submitAction = server.handlers.submit_action;
    server.handlers.submit_action = request => ({...submitAction(request), awardedBadges});
};
