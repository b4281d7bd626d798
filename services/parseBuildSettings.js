// CommonJS, because the native builds also run this module in Node, without Babel.

const DEVELOPMENT_API_URL = 'http://localhost:8000';

/**
 * @param {Object<string, string>} variables The contents of .env.
 * @param {{isRelease: boolean}} options
 * @returns {{apiUrl: string, mapboxAccessToken: string, isFacebookConfigured: boolean}}
 */
const parseBuildSettings = (variables, {isRelease}) => {
    const getVariable = name => variables[name]?.trim() ?? '';
    const apiUrl = getVariable('API_URL').replace(/\/+$/, '');
    const mapboxAccessToken = getVariable('MAPBOX_ACCESS_TOKEN');

    if (isRelease && !/^https:\/\/\S+$/.test(apiUrl)) {
        throw new Error(`API_URL must be an https:// URL in a release build, received "${apiUrl}"`);
    }
    if (mapboxAccessToken.startsWith('sk.')) {
        throw new Error('MAPBOX_ACCESS_TOKEN must be a public token (pk.), received a secret one');
    }
    return {
        apiUrl: apiUrl || DEVELOPMENT_API_URL,
        mapboxAccessToken,
        isFacebookConfigured: ['FACEBOOK_APP_ID', 'FACEBOOK_CLIENT_TOKEN'].every(getVariable)
    };
};

module.exports = {parseBuildSettings};
