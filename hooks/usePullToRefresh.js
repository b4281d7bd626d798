import {useState} from 'react';

/** Unlike a query's isRefetching, isRefreshing stays false during a background refetch. */
export const usePullToRefresh = refetch => {
    const [isRefreshing, setIsRefreshing] = useState(false);

    const startRefresh = async () => {
        setIsRefreshing(true);
        await refetch();
        setIsRefreshing(false);
    };

    return {isRefreshing, startRefresh};
};
