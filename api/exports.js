import {buildFilterParams} from './search';

const EXPORT_TIMEOUT_MS = 120_000;

export const EXPORT_FORMATS = {
    csv: {extension: 'csv', mimeType: 'text/csv', delimiter: 'comma'},
    excel: {extension: 'csv', mimeType: 'text/csv', delimiter: 'semicolon'},
    geojson: {extension: 'geojson', mimeType: 'application/geo+json'}
};

// Hermes has no TextDecoder. Only the error's code is used, and that is ASCII.
const parseErrorBody = bytes => {
    try {
        return JSON.parse(String.fromCharCode(...new Uint8Array(bytes)));
    } catch {
        // A proxy's error page is not JSON.
        return null;
    }
};

/**
 * Resolves with the file's bytes; decoding them as text would drop the byte order mark.
 *
 * @param {import('axios').AxiosInstance} client
 * @param {{filter: import('./search').DumpFilter, format: keyof EXPORT_FORMATS}} request
 * @returns {Promise<ArrayBuffer>}
 */
export const fetchExport = async (client, {filter, format}) => {
    const {extension, delimiter} = EXPORT_FORMATS[format];
    const response = await client.get(`/export.${extension}`, {
        params: {...buildFilterParams(filter), delimiter},
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
        transformResponse: (body, headers, status) => (status < 400 ? body : parseErrorBody(body))
    });
    return response.data;
};
