import {AxiosError} from 'axios';
import {createApiClient} from '../../api/client';
import {createSimulator} from '../../dev/fakes/createSimulator';
import {createHttpError, simulateNetwork} from '../../dev/fakes/simulateNetwork';
import {loadQueue} from '../../queue';
import {createFakeFiles, createFakeKeyValueStore} from '../fakes/storageFakes';
import {createStandInServer} from '../standInServer/createStandInServer';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export const createResponseFault = (status, code, headers) => async config => {
    throw createHttpError(config, {status, data: {code, message: code}, headers});
};

/** Ways for a request to fail. Each receives the axios config and the working adapter. */
export const Faults = {
    serverError: createResponseFault(500, 'internal_error'),
    invalidRequest: createResponseFault(422, 'invalid_request'),
    expiredPhoto: createResponseFault(422, 'photo_not_found'),
    unauthorized: createResponseFault(401, 'unauthorized'),
    rateLimit: createResponseFault(429, 'limit_reached', {'retry-after': '900'}),
    networkError: async config => {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    },
    timeout: async config => {
        await new Promise(resolve => setTimeout(resolve, config.timeout));
        throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    },
    lostResponse: async (config, sendRequest) => {
        await sendRequest(config);
        return Faults.networkError(config);
    },
    captivePortal: async config => ({status: 200, data: '<html></html>', headers: {}, config})
};

/** Use it like one of Faults: the request succeeds after one second. */
export const delayResponse = async (config, sendRequest) => {
    const response = await sendRequest(config);
    await new Promise(resolve => setTimeout(resolve, SECOND_MS));
    return response;
};

// After a kill, every call of the old process stays pending, as if that process had ended.
const bindToProcess = (service, appProcess) =>
    new Proxy(service, {
        get:
            (target, method) =>
            (...args) =>
                appProcess.isKilled ? new Promise(() => {}) : target[method](...args)
    });

/** Runs the real queue and API client on fake storage, the stand-in server and fake timers. */
export const createTestQueue = async ({isOnline = true} = {}) => {
    jest.useFakeTimers();
    const simulator = createSimulator({isAirplaneMode: !isOnline});
    const server = createStandInServer();
    let appProcess = null;
    let session = null;
    let reportCount = 0;

    const httpAdapter = simulateNetwork(simulator, config => {
        const fault = phone.chooseFault(config);
        return fault ? fault(config, server.httpAdapter) : server.httpAdapter(config);
    });

    const phone = {
        server,
        simulator,
        queue: null,
        storage: createFakeKeyValueStore(),
        files: createFakeFiles(simulator),
        reverseGeocoder: {findPlaceName: async () => null},
        /** Replace it to return one of Faults for a request's config. */
        chooseFault: () => null,

        getStates: () => phone.queue.getActions().map(action => action.state),

        failNextRequest: (url, fault) => {
            const faults = [fault];
            phone.chooseFault = config => config.url === url && faults.pop();
        },

        restart: async () => {
            if (appProcess) {
                appProcess.isKilled = true;
            }
            appProcess = {isKilled: false};
            phone.queue = await loadQueue({
                storage: bindToProcess(phone.storage, appProcess),
                files: bindToProcess(phone.files, appProcess),
                reverseGeocoder: phone.reverseGeocoder,
                client: createApiClient({
                    httpAdapter: bindToProcess({httpAdapter}, appProcess).httpAdapter,
                    session: {
                        getToken: () => session?.token,
                        expireToken: async () => {
                            session = null;
                        }
                    }
                }),
                getConditions: () => ({
                    isOnline: !simulator.getState().isAirplaneMode,
                    isForeground: simulator.getState().isForeground,
                    userId: session?.user.id ?? null,
                    token: session?.token ?? null
                }),
                onSent: () => {}
            });
            await phone.setDevice({});
        },

        /** Android recreates its activity, and so the queue, within the running process. */
        remount: async () => {
            phone.queue.closeQueue();
            appProcess = null;
            await phone.restart();
        },

        /** Changes the simulator and notifies the queue, as the runtime does. */
        setDevice: async fields => {
            simulator.setState(fields);
            phone.queue.sendNow();
            await advanceTime();
        },

        setUser: async user => {
            session = user && server.createSession(user);
            await phone.setDevice({});
        },

        /** Submits a report about 1 km from the previous one, unless fields say otherwise. */
        submitDraft: async fields => {
            reportCount += 1;
            const action = await phone.queue.enqueueAction({
                kind: 'create',
                ownerId: session?.user.id ?? null,
                payload: {anonymous: false, size: 'bag', types: ['plastic']},
                location: {lat: 48 + reportCount / 100, lng: 17, placeName: null},
                photos: buildDraftPhotos(1),
                ...fields
            });
            await advanceTime();
            return action;
        },

        submitDumpAction: (kind, dump) =>
            phone.submitDraft({kind, payload: {anonymous: false, dumpId: dump.id}})
    };
    await phone.restart();
    return phone;
};

export const buildDraftPhotos = photoCount =>
    Array.from({length: photoCount}, (_, index) => ({
        uri: `file:///cache/${index}.jpg`,
        takenAt: new Date().toISOString()
    }));
