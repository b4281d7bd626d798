import {randomUUID} from 'node:crypto';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';
import {createHttpError} from '../../dev/fakes/simulateNetwork';
import {accountHandlers} from './accountHandlers';
import {findOperation, validateRequest, validateResponse} from './contract';
import {createDatabase} from './createDatabase';
import {dumpHandlers} from './dumpHandlers';
import {acceptAction, eventHandlers} from './eventHandlers';
import {HttpError, requireUser} from './HttpError';

const PAGE_SIZE = 30;

const buildPage = (items, cursor = 0) => {
    const endIndex = Number(cursor) + PAGE_SIZE;
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return {items: items.slice(Number(cursor), endIndex), nextCursor};
};

/** As in XMLHttpRequest, responseType applies to an error's body too. */
const encodeBody = ({status, data}, responseType) => {
    if (responseType !== 'arraybuffer') {
        return JSON.stringify(data);
    }
    return status < 400 ? data : new TextEncoder().encode(JSON.stringify(data)).buffer;
};

/**
 * An in-memory API behind an axios adapter. Requests and responses are checked against
 * openapi.json. Set hasServerErrors for 500s, or replace one of handlers, by operationId.
 */
export const createStandInServer = () => {
    const database = createDatabase();
    const requests = [];

    const handleRequest = async (operation, request) => {
        try {
            if (server.hasServerErrors) {
                throw new HttpError(500, 'internal_error');
            }
            const data = await server.handlers[operation.operationId]({
                ...request,
                database,
                user: request.token && requireUser(database.usersByToken.get(request.token)),
                paginateItems: items => buildPage(items, request.query.cursor ?? 0)
            });
            return {status: Number(Object.keys(operation.responses)[0]), data: data ?? null};
        } catch (error) {
            if (error instanceof HttpError) {
                return error.response;
            }
            throw error;
        }
    };

    const httpAdapter = async config => {
        const operation = findOperation(config.method, config.url);
        const request = {
            operationId: operation.operationId,
            pathParameters: config.url.match(operation.pattern).slice(1),
            query: config.params ?? {},
            body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
            token: config.headers.Authorization ? config.headers.Authorization.split(' ')[1] : null
        };
        requests.push(request);
        validateRequest(operation, request.body);

        const response = await handleRequest(operation, request);
        validateResponse(operation, response);
        const data = encodeBody(response, config.responseType);
        if (response.status >= 400) {
            throw createHttpError(config, {...response, data});
        }
        return {...response, data, headers: {}, config};
    };

    const server = {
        ...database,
        hasServerErrors: false,
        handlers: {...accountHandlers, ...dumpHandlers, ...eventHandlers},
        httpAdapter,
        listRequests: operationId =>
            requests.filter(request => !operationId || request.operationId === operationId),
        /** Stores an action as if user had sent it from another phone. */
        addAction: (user, fields) => {
            const report = {...DEMO_TOWN_CENTER, size: 'bag', types: ['plastic']};
            const photos = [{storageKey: randomUUID()}];
            const body = {localId: randomUUID(), kind: 'create', photos, ...report, ...fields};
            return acceptAction({database, user, body});
        }
    };
    return server;
};
