import '../native/support/nativeModules';
import Config from 'react-native-config';
import {createConfig} from '../../services/config';

const BLANK_VARIABLES = {
    API_URL: '',
    MAPBOX_ACCESS_TOKEN: '',
    FACEBOOK_APP_ID: '',
    FACEBOOK_CLIENT_TOKEN: ''
};

const loadConfig = (variables, {isRelease = false} = {}) => {
    jest.replaceProperty(global, '__DEV__', !isRelease);
    Object.keys(Config).forEach(name => delete Config[name]);
    Object.assign(Config, variables);
    return createConfig();
};

it.each([
    ['no .env', {}],
    ['a blank .env', BLANK_VARIABLES]
])('uses the development server in a debug build with %s', (_, variables) => {
    expect(loadConfig(variables)).toEqual({
        apiUrl: 'http://localhost:8000',
        mapboxAccessToken: '',
        isFacebookConfigured: false
    });
});

it('removes spaces and trailing slashes from API_URL', () => {
    const {apiUrl} = loadConfig({API_URL: ' https://example.org/api/ '}, {isRelease: true});

    expect(apiUrl).toBe('https://example.org/api');
});

it.each([undefined, 'http://example.org', 'example.org', 'https://'])(
    'refuses API_URL %s in a release build',
    apiUrl => {
        expect(() => loadConfig({API_URL: apiUrl}, {isRelease: true})).toThrow('API_URL must be');
    }
);

it('refuses a secret Mapbox token', () => {
    expect(() => loadConfig({MAPBOX_ACCESS_TOKEN: 'sk.abc'})).toThrow('must be a public token');
});

it.each([
    [{FACEBOOK_APP_ID: '1', FACEBOOK_CLIENT_TOKEN: 'a'}, true],
    [{FACEBOOK_APP_ID: '1'}, false],
    [{FACEBOOK_CLIENT_TOKEN: 'a'}, false]
])('needs both Facebook ids: %j', (variables, expected) => {
    expect(loadConfig(variables).isFacebookConfigured).toBe(expected);
});
