import {createTransport} from '../../services/transport';
import {simulateNetwork} from '../fakes/simulateNetwork';

/** Talks to the real server, unless the simulator's switches say otherwise. */
export const createFakeTransport = simulator => {
    const transport = createTransport();
    return {...transport, httpAdapter: simulateNetwork(simulator, transport.httpAdapter)};
};
