const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

// The jitter of up to -50% spreads out the clients of a server process that has restarted.
const getReconnectDelay = failureCount =>
    Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) *
    (1 - Math.random() / 2);

const discardSocket = socket => {
    // Android ignores close() during the handshake, and the connection then opens after all.
    Object.assign(socket, {onopen: () => socket.close(), onmessage: null, onclose: null});
    socket.close();
};

/**
 * The client of the /live WebSocket, with a heartbeat and reconnection.
 *
 * @param {object} options
 * @param {() => WebSocket} options.openSocket
 * @param {(change: import('./invalidation').DumpChange) => void} options.onChange
 * @param {() => void} options.onReconnect Changes may have been missed before this call.
 */
export const createLiveConnection = ({openSocket, onChange, onReconnect}) => {
    let bbox = null;
    let socket = null;
    let isOpen = false;
    let hasMissedChanges = false;
    let failureCount = 0;
    let timer;

    // One timer serves the response timeout, the next ping and the reconnect, which never overlap.
    const restartTimer = (callback, delayMs) => {
        clearTimeout(timer);
        timer = setTimeout(callback, delayMs);
    };

    const closeSocket = () => {
        clearTimeout(timer);
        if (socket) {
            discardSocket(socket);
        }
        socket = null;
        isOpen = false;
        hasMissedChanges = true;
    };

    const handleFailure = () => {
        closeSocket();
        restartTimer(connectSocket, getReconnectDelay(failureCount));
        failureCount += 1;
    };

    const sendBbox = () => socket.send(JSON.stringify({bbox}));

    const sendPing = () => {
        restartTimer(handleFailure, RESPONSE_TIMEOUT_MS);
        socket.send('ping');
    };

    const handleOpen = () => {
        isOpen = true;
        sendBbox();
        // The server reads frames in order, so the first pong confirms the subscription.
        sendPing();
    };

    const handlePong = () => {
        failureCount = 0;
        restartTimer(sendPing, PING_INTERVAL_MS);
        if (hasMissedChanges) {
            hasMissedChanges = false;
            onReconnect();
        }
    };

    const handleMessage = ({data}) => {
        if (data === 'pong') {
            handlePong();
        } else {
            const {dumpId, lat, lng} = JSON.parse(data);
            onChange({dumpId, position: {lat, lng}});
        }
    };

    const connectSocket = () => {
        restartTimer(handleFailure, RESPONSE_TIMEOUT_MS);
        socket = openSocket();
        // A close event follows every error event.
        Object.assign(socket, {
            onopen: handleOpen,
            onmessage: handleMessage,
            onclose: handleFailure
        });
    };

    return {
        /** Subscribes to the changes inside nextBbox, or disconnects if it is null. */
        setBbox: nextBbox => {
            const previousBbox = bbox;
            bbox = nextBbox;
            if (bbox === previousBbox) {
                return;
            }
            if (bbox === null) {
                closeSocket();
            } else if (previousBbox === null) {
                failureCount = 0;
                connectSocket();
            } else if (isOpen) {
                sendBbox();
            }
        }
    };
};
