import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CaptionText, CardSegment, SectionTitle, Spacing} from '../../components';
import EventRow from './EventRow';
import UnsentEventRow from './UnsentEventRow';

const getEntryType = entry => (entry.localId ? 'action' : 'event');
const getEntryKey = entry => entry.localId ?? entry.id;

/** The screen's scrolling content: children, then the unsent actions and the events. */
const HistoryList = ({
    events,
    unsentActions,
    hiddenCount,
    bottomInset,
    onOpenMenu,
    onOpenPhoto,
    onScroll,
    children
}) => {
    const {t} = useTranslation();
    const entries = useMemo(() => [...unsentActions, ...events], [unsentActions, events]);

    const renderEntry = ({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            {getEntryType(item) === 'action' ? (
                <UnsentEventRow action={item} />
            ) : (
                <EventRow event={item} onOpenMenu={onOpenMenu} onOpenPhoto={onOpenPhoto} />
            )}
        </CardSegment>
    );

    return (
        <FlashList
            testID="dump-history"
            data={entries}
            keyExtractor={getEntryKey}
            getItemType={getEntryType}
            renderItem={renderEntry}
            // Anchoring to the first row would scroll the carousel away when an entry is added.
            maintainVisibleContentPosition={{disabled: true}}
            onScroll={onScroll}
            ListHeaderComponent={
                <>
                    {children}
                    <SectionTitle style={styles.title}>
                        {t('dumpDetail.history.title')}
                    </SectionTitle>
                </>
            }
            ListFooterComponent={
                <View style={[styles.footer, {paddingBottom: bottomInset + Spacing.lg}]}>
                    {hiddenCount > 0 && (
                        <CaptionText>
                            {t('dumpDetail.history.hidden', {count: hiddenCount})}
                        </CaptionText>
                    )}
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    title: {paddingHorizontal: Spacing.lg, paddingTop: Spacing.xs, paddingBottom: Spacing.sm},
    footer: {paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm}
});

export default HistoryList;
