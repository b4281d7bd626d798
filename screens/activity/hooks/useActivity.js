import {useQueryClient} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useActivityQuery} from '../../../api/activity';
import {QueryScope} from '../../../api/queryKeys';
import {useIsScreenActive, usePullToRefresh, useQueuedActions} from '../../../hooks';
import {selectUser} from '../../../reducers';
import {buildActivityRows} from '../buildActivityRows';

// The history and the totals, and the dumps of this phone's signed-out reports.
const REFRESHED_SCOPES = [QueryScope.ACCOUNT, QueryScope.DUMP];

export const useActivity = () => {
    const queryClient = useQueryClient();
    const userId = useSelector(selectUser)?.id ?? null;
    const actions = useQueuedActions();
    // A tab stays mounted. Unsubscribed, it fetches nothing, and refetches stale data on return.
    const query = useActivityQuery(userId, {subscribed: useIsScreenActive()});
    const {isRefreshing, startRefresh} = usePullToRefresh(() =>
        Promise.all(
            REFRESHED_SCOPES.map(scope => queryClient.invalidateQueries({queryKey: [scope]}))
        )
    );
    const {data: accountEvents = [], hasNextPage} = query;

    return {
        rows: buildActivityRows({actions, accountEvents, hasNextPage, userId}),
        query,
        isSignedIn: userId !== null,
        isRefreshing,
        startRefresh
    };
};
