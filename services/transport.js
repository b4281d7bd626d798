import axios from 'axios';

/** @returns {import('./types').Transport} */
export const createTransport = () => ({
    httpAdapter: axios.getAdapter('xhr'),
    openWebSocket: url => new WebSocket(url)
});
