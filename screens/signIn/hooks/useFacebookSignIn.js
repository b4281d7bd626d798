import {useTranslation} from 'react-i18next';
import {signInWithFacebook} from '../../../api/auth';
import {useRequest, useRuntime, useServices} from '../../../hooks';

export const useFacebookSignIn = onSignedIn => {
    const {i18n} = useTranslation();
    const {facebook} = useServices();
    const {client, session} = useRuntime();

    const request = useRequest({
        sendRequest: async () => {
            const credentials = await facebook.requestCredentials();
            if (!credentials) {
                return null;
            }
            const locale = i18n.language;
            const authSession = await signInWithFacebook(client, {credentials, locale});
            await session.saveSession(authSession);
            return authSession.user;
        },
        onSuccess: user => user && onSignedIn(user)
    });

    return {
        startSignIn: request.send,
        isPending: request.isPending,
        isCancelled: request.data === null,
        error: request.error
    };
};
