import {Platform} from 'react-native';
import {v4 as generateUuid} from 'uuid';

const PERMISSIONS = ['public_profile', 'email'];

const requestAccessToken = async ({AccessToken, LoginManager}) => {
    const {isCancelled} = await LoginManager.logInWithPermissions(PERMISSIONS);
    if (isCancelled) {
        return null;
    }
    const {accessToken} = await AccessToken.getCurrentAccessToken();
    return {accessToken};
};

// Without tracking consent, iOS allows only Limited Login, which issues an OpenID Connect token.
const requestIdToken = async ({AuthenticationToken, LoginManager}) => {
    const nonce = generateUuid();
    const {isCancelled} = await LoginManager.logInWithPermissions(PERMISSIONS, 'limited', nonce);
    if (isCancelled) {
        return null;
    }
    const {authenticationToken} = await AuthenticationToken.getAuthenticationTokenIOS();
    return {idToken: authenticationToken, nonce};
};

const requestCredentials = async () => {
    // Loaded on first use: the import throws in a build that leaves the SDK unlinked.
    const sdk = require('react-native-fbsdk-next');
    sdk.Settings.initializeSDK();
    try {
        return await (Platform.OS === 'ios' ? requestIdToken(sdk) : requestAccessToken(sdk));
    } finally {
        // Greenpin has its own session, so the SDK need not keep Facebook's token.
        sdk.LoginManager.logOut();
    }
};

/** @returns {?import('./types').Facebook} */
export const createFacebook = isConfigured => (isConfigured ? {requestCredentials} : null);
