import {setPlatform} from '../native/support/nativeModules';
import {LoginManager, Settings} from 'react-native-fbsdk-next';
import {createFacebook} from '../../services/facebook';

jest.mock('react-native-fbsdk-next', () => ({
    AccessToken: {getCurrentAccessToken: async () => ({accessToken: 'access-token'})},
    AuthenticationToken: {
        getAuthenticationTokenIOS: async () => ({authenticationToken: 'id-token'})
    },
    LoginManager: {
        logInWithPermissions: jest.fn(async () => ({isCancelled: false})),
        logOut: jest.fn()
    },
    Settings: {initializeSDK: jest.fn()}
}));

const requestCredentials = () => createFacebook(true).requestCredentials();

beforeEach(() => jest.clearAllMocks());

it('is null without Facebook ids', () => {
    expect(createFacebook(false)).toBeNull();
});

it('initialises the SDK only when the user signs in', async () => {
    const facebook = createFacebook(true);
    expect(Settings.initializeSDK).not.toHaveBeenCalled();

    await facebook.requestCredentials();

    expect(Settings.initializeSDK).toHaveBeenCalled();
});

it('resolves with an access token on Android', async () => {
    setPlatform('android');

    expect(await requestCredentials()).toEqual({accessToken: 'access-token'});
});

it("resolves with Limited Login's token and its nonce on iOS", async () => {
    const {idToken, nonce} = await requestCredentials();

    expect(idToken).toBe('id-token');
    expect(LoginManager.logInWithPermissions).toHaveBeenCalledWith(
        ['public_profile', 'email'],
        'limited',
        nonce
    );
});

it('uses a new nonce for each sign-in', async () => {
    const first = await requestCredentials();

    const second = await requestCredentials();

    expect(second.nonce).not.toBe(first.nonce);
});

it.each(['android', 'ios'])('resolves with null when the user cancels on %s', async platform => {
    setPlatform(platform);
    LoginManager.logInWithPermissions.mockResolvedValueOnce({isCancelled: true});

    expect(await requestCredentials()).toBeNull();
});

it('rejects when the SDK fails', async () => {
    LoginManager.logInWithPermissions.mockRejectedValueOnce(new Error('Login Failed'));

    await expect(requestCredentials()).rejects.toThrow('Login Failed');
});

it('leaves no Facebook session on the phone', async () => {
    await requestCredentials();

    expect(LoginManager.logOut).toHaveBeenCalled();
});
