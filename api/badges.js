import {useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {selectUser} from '../reducers';
import {useApiClient} from './client';
import {QueryScope} from './queryKeys';

/** @returns {Promise<import('./schema').BadgeProgress[]>} */
const fetchBadges = async client => (await client.get('/badges')).data.items;

/** Lists every badge. progress can exceed threshold, and is 0 while signed out. */
export const useBadgesQuery = () => {
    const client = useApiClient();
    const userId = useSelector(selectUser)?.id ?? null;
    return useQuery({
        queryKey: [QueryScope.ACCOUNT, 'badges', userId],
        queryFn: () => fetchBadges(client)
    });
};
