import {useCallback} from 'react';
import {updateAccount} from '../../../api/account';
import {useRuntime} from '../../../hooks';

/** Returns a function that saves an AccountUpdate on the server and then in the session. */
export const useSaveAccount = () => {
    const {client, session} = useRuntime();
    return useCallback(
        async changes => {
            const user = await updateAccount(client, changes);
            // The user can sign out while the request is in flight.
            if (session.getUserId() === user.id) {
                await session.saveUser(user);
            }
        },
        [client, session]
    );
};
