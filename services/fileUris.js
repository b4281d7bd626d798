const FILE_SCHEME = 'file://';

export const convertToUri = path => FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** Returns any other URI, such as Android's content: URIs, unchanged. */
export const convertToPath = uri =>
    uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
