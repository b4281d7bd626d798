import {createLiveConnection} from '../../api/liveConnection';

const BBOX = '17,48,18,49';

const startConnection = () => {
    const sockets = [];
    const onReconnect = jest.fn();
    const openSocket = () => {
        sockets.push({send: jest.fn(), close: jest.fn()});
        return sockets.at(-1);
    };
    const connection = createLiveConnection({openSocket, onChange: jest.fn(), onReconnect});
    connection.setBbox(BBOX);
    return {connection, sockets, onReconnect};
};

const acceptSocket = socket => {
    socket.onopen();
    socket.onmessage({data: 'pong'});
};

const measureReconnectDelay = sockets => {
    const closedAt = Date.now();
    sockets.at(-1).onclose();
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
};

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => Math.random.mockRestore());

it('sends the latest bbox once the socket is open', () => {
    const {connection, sockets} = startConnection();
    connection.setBbox('1,2,3,4');

    sockets[0].onopen();

    expect(sockets[0].send.mock.calls).toEqual([['{"bbox":"1,2,3,4"}'], ['ping']]);
});

it('pings 25 s after a pong', () => {
    const {sockets} = startConnection();
    acceptSocket(sockets[0]);
    sockets[0].send.mockClear();

    jest.advanceTimersByTime(25_000);

    expect(sockets[0].send.mock.calls).toEqual([['ping']]);
});

it('replaces a socket that leaves a ping unanswered for 10 s', () => {
    const {sockets} = startConnection();
    acceptSocket(sockets[0]);

    jest.advanceTimersByTime(25_000 + 10_000 + 1_000);

    expect(sockets[0].close).toHaveBeenCalled();
    expect(sockets).toHaveLength(2);
});

it('replaces a socket that does not open within 10 s', () => {
    const {sockets} = startConnection();

    jest.advanceTimersByTime(10_000 + 1_000);

    expect(sockets).toHaveLength(2);
});

it('closes a socket that opens after it was discarded', () => {
    const {connection, sockets} = startConnection();
    connection.setBbox(null);
    sockets[0].close.mockClear();

    sockets[0].onopen();

    expect(sockets[0].close).toHaveBeenCalled();
});

it('doubles the reconnect delay up to 60 s', () => {
    const {sockets} = startConnection();

    const delaysMs = Array.from({length: 7}, () => measureReconnectDelay(sockets));

    expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 32_000, 60_000]);
});

it('resets the reconnect delay after a pong', () => {
    const {sockets} = startConnection();
    measureReconnectDelay(sockets);

    acceptSocket(sockets[1]);

    expect(measureReconnectDelay(sockets)).toBe(1_000);
});

it('reports a reconnect, but not the first connection', () => {
    const {sockets, onReconnect} = startConnection();
    acceptSocket(sockets[0]);
    measureReconnectDelay(sockets);

    acceptSocket(sockets[1]);

    expect(onReconnect).toHaveBeenCalledTimes(1);
});
