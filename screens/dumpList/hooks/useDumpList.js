import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useStore} from 'react-redux';
import {useDumpListQuery} from '../../../api/dumpList';
import {useSummaryQuery} from '../../../api/search';
import {useDumpFilter, useFocusedSelector, useMapViewport} from '../../../hooks';
import {selectFilters, selectLastFix} from '../../../reducers';

// Only the first fix changes the search. Later ones are read from the store at the next load.
const selectHasFix = state => selectLastFix(state) !== null;

/** Loads the dumps and the count for the current filters. Pass listRef to the FlashList. */
export const useDumpList = () => {
    const store = useStore();
    const isFocused = useIsFocused();
    const filter = useDumpFilter();
    const viewport = useMapViewport();
    const {sort} = useFocusedSelector(selectFilters);
    const hasFix = useFocusedSelector(selectHasFix);
    const listRef = useRef(null);
    useScrollToTop(listRef);

    const canSortByDistance = hasFix || viewport !== null;
    const search = {
        filter,
        sort: canSortByDistance ? sort : 'date',
        fallbackOrigin: hasFix ? undefined : viewport?.center
    };
    const listQuery = useDumpListQuery({
        search,
        isEnabled: isFocused,
        getUserPosition: () => selectLastFix(store.getState()),
        getFirstVisibleIndex: () => listRef.current?.getFirstVisibleIndex() ?? 0
    });
    const summaryQuery = useSummaryQuery({filter, isEnabled: isFocused});

    return {
        search,
        canSortByDistance,
        listRef,
        list: listQuery.data,
        summary: summaryQuery.data,
        error: listQuery.error,
        refetch: () => Promise.all([listQuery.refetch(), summaryQuery.refetch()])
    };
};
