import {hashKey} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsLargeText} from '../../hooks';
import {ErrorState, IconButton, Screen, ScreenHeader} from '../components';
import DumpRows from './components/DumpRows';
import EmptyList from './components/EmptyList';
import ListControls from './components/ListControls';
import ListFilterSheet from './components/ListFilterSheet';
import ListSkeleton from './components/ListSkeleton';
import LocationWatcher from './components/LocationWatcher';
import {useDumpList} from './hooks/useDumpList';

const DumpListScreen = ({navigation}) => {
    const {t} = useTranslation();
    const isLargeText = useIsLargeText();
    const {search, canSortByDistance, listRef, list, summary, error, refetch} = useDumpList();
    const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

    const hasRows = list?.pages[0].items.length > 0;
    // Under large text, fixed controls would leave no room for the rows.
    const areControlsInList = isLargeText && hasRows;
    const controls = (
        <ListControls search={search} summary={summary} canSortByDistance={canSortByDistance} />
    );

    const renderContent = () => {
        if (hasRows) {
            return (
                <DumpRows
                    // A new search starts at the top.
                    key={hashKey([search])}
                    listRef={listRef}
                    search={search}
                    list={list}
                    header={areControlsInList && controls}
                    hasRefetchFailed={error !== null}
                    onRefetch={refetch}
                />
            );
        }
        if (error) {
            return <ErrorState title={t('dumpList.loadFailed')} query={{error, refetch}} />;
        }
        return list ? <EmptyList isMapArea={Boolean(search.filter.bounds)} /> : <ListSkeleton />;
    };

    const header = (
        <ScreenHeader title={t('dumpList.title')}>
            <IconButton
                icon="options-outline"
                label={t('dumpList.filters.title')}
                color="onHeader"
                onPress={() => setIsFilterSheetOpen(true)}
            />
            <IconButton
                icon="material:file-export-outline"
                label={t('export.title')}
                color="onHeader"
                onPress={() => navigation.navigate('Export')}
            />
        </ScreenHeader>
    );
    return (
        <Screen header={header}>
            <LocationWatcher />
            {!areControlsInList && controls}
            {renderContent()}
            <ListFilterSheet
                visible={isFilterSheetOpen}
                summary={summary}
                onClose={() => setIsFilterSheetOpen(false)}
            />
        </Screen>
    );
};

export default DumpListScreen;
