import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {hasNextPage, useNextPageMutation} from '../../../api/dumpList';
import {usePullToRefresh} from '../../../hooks';
import {CachedDataNotice, Spacing, ThemedRefreshControl} from '../../components';
import DumpRow from './DumpRow';
import NextPageFooter from './NextPageFooter';
import NoLocationNotice from './NoLocationNotice';

const PREFETCH_SCREEN_COUNT = 1.5;

const renderRow = ({item}) => <DumpRow dump={item} />;
const getRowKey = dump => dump.id;

// FlashList's default would leave dumps that a refresh adds hidden above the first row.
const NO_SCROLL_ANCHORING = {disabled: true};

const DumpRows = ({listRef, search, list, header, hasRefetchFailed, onRefetch}) => {
    const nextPage = useNextPageMutation(search);
    const {isRefreshing, startRefresh} = usePullToRefresh(onRefetch);
    const dumps = useMemo(() => list.pages.flatMap(page => page.items), [list]);
    const isNextPageRequested = nextPage.variables === list;

    const handleStartReached = () => {
        if (list.hasStalePages) {
            onRefetch();
        }
    };

    const handleEndReached = () => {
        if (hasNextPage(list) && !(isNextPageRequested && nextPage.isPending)) {
            nextPage.mutate(list);
        }
    };

    return (
        <FlashList
            ref={listRef}
            testID="dump-list"
            data={dumps}
            renderItem={renderRow}
            keyExtractor={getRowKey}
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            onStartReached={handleStartReached}
            onEndReached={handleEndReached}
            onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
            contentContainerStyle={styles.content}
            refreshControl={
                <ThemedRefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />
            }
            ListHeaderComponent={
                <>
                    {header}
                    {hasRefetchFailed && (
                        <CachedDataNotice onRetry={startRefresh} style={styles.notice} />
                    )}
                    {search.fallbackOrigin && <NoLocationNotice style={styles.notice} />}
                </>
            }
            ListFooterComponent={
                hasNextPage(list) && (
                    <NextPageFooter
                        hasFailed={isNextPageRequested && nextPage.isError}
                        onRetry={handleEndReached}
                    />
                )
            }
        />
    );
};

const styles = StyleSheet.create({
    content: {paddingVertical: Spacing.xxs},
    notice: {marginHorizontal: Spacing.lg, marginBottom: Spacing.md}
});

export default DumpRows;
