import {createSimulator} from '../../dev/fakes/createSimulator';
import {startRuntime} from '../../runtime/startRuntime';
import {createFakeServices} from '../fakes/createFakeServices';
import {createStandInServer} from '../standInServer/createStandInServer';

export const rejectCall = () => Promise.reject(new Error('injected failure'));

/** Makes every call of object[methodName] start delayMs late. */
export const delayCalls = (object, methodName, delayMs) => {
    const method = object[methodName];
    object[methodName] = async (...args) => {
        await new Promise(resolve => setTimeout(resolve, delayMs));
        return method(...args);
    };
};

const cleanups = [];
const stopRuntime = () => cleanups.splice(0).forEach(cleanup => cleanup());
afterEach(stopRuntime);

/** Prepares the runtime, without screens, on fakes, a stand-in server and fake timers. */
export const createTestRuntime = () => {
    jest.useFakeTimers();
    const simulator = createSimulator();
    const server = createStandInServer();
    const services = createFakeServices(simulator, server);

    /** Ends the previous launch at once, with its timers, and starts on the same storage. */
    const launchRuntime = async () => {
        stopRuntime();
        jest.clearAllTimers();
        const runtime = await startRuntime(services, cleanup => cleanups.unshift(cleanup));
        await jest.advanceTimersByTimeAsync(0);
        return runtime;
    };

    const launchSignedIn = async () => {
        const runtime = await launchRuntime();
        const user = server.addUser();
        await runtime.session.saveSession(server.createSession(user));
        return {...runtime, user};
    };

    return {server, services, simulator, launchRuntime, launchSignedIn};
};
