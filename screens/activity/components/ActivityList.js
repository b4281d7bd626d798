import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {CardSegment, ThemedRefreshControl} from '../../components';
import ActivityFooter from './ActivityFooter';
import ActivityHeader from './ActivityHeader';
import DayTitle from './DayTitle';
import SentActionRow from './SentActionRow';
import SentEventRow from './SentEventRow';
import UnsentActionRow from './UnsentActionRow';

/** activity is the result of useActivity. */
const ActivityList = ({activity, onDiscard}) => {
    const listRef = useRef(null);
    useScrollToTop(listRef);
    const {query} = activity;

    const handleEndReached = () => {
        if (query.hasNextPage) {
            query.fetchNextPage({cancelRefetch: false});
        }
    };

    const renderRow = ({item: {type, entry, isFirst, isLast}}) =>
        type === 'day' ? (
            <DayTitle date={entry.createdAt} />
        ) : (
            <CardSegment isFirst={isFirst} isLast={isLast}>
                {type === 'unsentAction' && (
                    <UnsentActionRow action={entry} onDiscard={onDiscard} />
                )}
                {type === 'sentAction' && <SentActionRow action={entry} />}
                {type === 'accountEvent' && <SentEventRow event={entry} />}
            </CardSegment>
        );

    return (
        <FlashList
            ref={listRef}
            testID="activity-list"
            data={activity.rows}
            keyExtractor={row => row.key}
            getItemType={row => row.type}
            renderItem={renderRow}
            // Anchoring to the first row would leave a new entry above the visible area.
            maintainVisibleContentPosition={{disabled: true}}
            onEndReached={handleEndReached}
            ListHeaderComponent={<ActivityHeader activity={activity} />}
            ListFooterComponent={<ActivityFooter query={query} />}
            refreshControl={
                <ThemedRefreshControl
                    refreshing={activity.isRefreshing}
                    onRefresh={activity.startRefresh}
                />
            }
        />
    );
};

export default ActivityList;
