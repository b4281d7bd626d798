import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useBadgesQuery} from '../../../api/badges';
import {selectUser} from '../../../reducers';
import {CachedDataNotice, ErrorState, ScrollLayout, SignInCard} from '../../components';
import BadgeGrid from './BadgeGrid';
import BadgeSheet from './BadgeSheet';
import BadgesSkeleton from './BadgesSkeleton';
import BadgeTile from './BadgeTile';
import NextGoalCard from './NextGoalCard';

const BadgesContent = () => {
    const {t} = useTranslation();
    const user = useSelector(selectUser);
    const query = useBadgesQuery();
    const [selectedCode, setSelectedCode] = useState(null);
    const badges = query.data;

    if (!badges) {
        return query.isError ? (
            <ErrorState title={t('badges.loadFailed')} query={query} />
        ) : (
            <BadgesSkeleton />
        );
    }
    return (
        <ScrollLayout>
            {query.isError && <CachedDataNotice onRetry={query.refetch} />}
            {user ? (
                <NextGoalCard badges={badges} />
            ) : (
                <SignInCard
                    icon="ribbon-outline"
                    title={t('badges.signedOut.title')}
                    message={t('badges.signedOut.message')}
                />
            )}
            <BadgeGrid
                tiles={badges.map(badge => (
                    <BadgeTile
                        key={badge.code}
                        badge={badge}
                        onPress={() => setSelectedCode(badge.code)}
                    />
                ))}
            />
            <BadgeSheet
                badge={badges.find(badge => badge.code === selectedCode)}
                onClose={() => setSelectedCode(null)}
            />
        </ScrollLayout>
    );
};

export default BadgesContent;
