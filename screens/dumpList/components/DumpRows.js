import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {RefreshControl, StyleSheet} from 'react-native';
import {hasNextPage, useNextPageMutation} from '../../../api/dumpList';
import {CachedDataNotice, Spacing, useTheme} from '../../components';
import DumpRow from './DumpRow';
import NextPageFooter from './NextPageFooter';
import NoLocationNotice from './NoLocationNotice';

const renderRow = ({item}) => <DumpRow dump={item} />;
const getRowKey = dump => dump.id;

// FlashList's default would leave dumps that a refresh adds hidden above the first row.
const NO_SCROLL_ANCHORING = {disabled: true};

const DumpRows = ({listRef, search, list, header, hasRefetchFailed, onRefetch}) => {
    const {colors} = useTheme();
    const nextPage = useNextPageMutation(search);
    const [isRefreshing, setIsRefreshing] = useState(false);
    const dumps = useMemo(() => list.pages.flatMap(page => page.items), [list]);
    const isNextPageRequested = nextPage.variables === list;

    const handleRefresh = async () => {
        setIsRefreshing(true);
        await onRefetch();
        setIsRefreshing(false);
    };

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
            onEndReachedThreshold={1.5}
            contentContainerStyle={styles.content}
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    onRefresh={handleRefresh}
                    tintColor={colors.primary}
                    colors={[colors.primary]}
                    progressBackgroundColor={colors.surface}
                />
            }
            ListHeaderComponent={
                <>
                    {header}
                    {hasRefetchFailed && (
                        <CachedDataNotice onRetry={handleRefresh} style={styles.notice} />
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
