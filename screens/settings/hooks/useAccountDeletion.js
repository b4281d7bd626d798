import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {deleteAccount} from '../../../api/account';
import {useRequest, useRuntime} from '../../../hooks';
import {showToast} from '../../../reducers';

export const useAccountDeletion = user => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {client, queue, session} = useRuntime();
    const [isConfirming, setIsConfirming] = useState(false);
    const request = useRequest({
        sendRequest: async () => {
            await deleteAccount(client);
            await queue.removeOwner(user.id);
            await session.signOut();
        },
        onSuccess: () => dispatch(showToast({title: t('settings.deletion.done')}))
    });

    // A confirmation must not carry over to the next account, as it would after an expired token.
    if (isConfirming && !user) {
        setIsConfirming(false);
    }

    return {
        isConfirming,
        isPending: request.isPending,
        error: request.error,
        requestDeletion: () => {
            request.clearResult();
            setIsConfirming(true);
        },
        confirmDeletion: request.send,
        cancelDeletion: () => setIsConfirming(false)
    };
};
