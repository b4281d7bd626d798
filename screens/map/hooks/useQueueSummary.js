import {useSelector} from 'react-redux';
import {useIsOnline, useQueuedActions} from '../../../hooks';
import {selectUser} from '../../../reducers';
import {summarizeQueue} from '../summarizeQueue';

export const useQueueSummary = () => {
    const actions = useQueuedActions();
    const isOnline = useIsOnline();
    const userId = useSelector(selectUser)?.id ?? null;
    return summarizeQueue(actions, {isOnline, userId});
};
