import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useQueuedActions, useRuntime} from '../../../hooks';
import {isUnsent} from '../../../queue';
import {showToast} from '../../../reducers';

/** Signing out needs a confirmation only while user has unsent actions. */
export const useSignOut = user => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {session} = useRuntime();
    const [isConfirming, setIsConfirming] = useState(false);
    const unsentCount = useQueuedActions().filter(
        action => isUnsent(action) && action.ownerId === user?.id
    ).length;

    // The queue can empty while the warning is open.
    if (isConfirming && unsentCount === 0) {
        setIsConfirming(false);
    }

    const confirmSignOut = async () => {
        await session.signOut();
        dispatch(showToast({title: t('settings.signOut.done')}));
    };

    return {
        unsentCount,
        isConfirming,
        requestSignOut: () => (unsentCount > 0 ? setIsConfirming(true) : confirmSignOut()),
        confirmSignOut,
        cancelSignOut: () => setIsConfirming(false)
    };
};
