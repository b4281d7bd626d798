import {useTranslation} from 'react-i18next';
import {isDumpRemoved, useDumpQuery} from '../../api/dumps';
import {EmptyState, ErrorState, Screen, ScreenHeader} from '../components';
import DumpContent from './components/DumpContent';
import DumpSkeleton from './components/DumpSkeleton';

const DumpDetailScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    // A link can carry the id in upper case, whereas query keys use the server's lower case.
    const query = useDumpQuery(route.params.dumpId.toLowerCase());
    const header = <ScreenHeader title={t('dumpDetail.title')} onBack={navigation.goBack} />;

    if (isDumpRemoved(query)) {
        return (
            <Screen header={header}>
                <EmptyState
                    icon="material:map-marker-off"
                    tone="neutral"
                    title={t('dumpDetail.removed.title')}
                    message={t('dumpDetail.removed.message')}
                    action={{
                        label: t('dumpDetail.removed.back'),
                        onPress: () => navigation.goBack()
                    }}
                />
            </Screen>
        );
    }
    if (query.isLoadingError) {
        return (
            <Screen header={header}>
                <ErrorState title={t('dumpDetail.loadFailed')} query={query} />
            </Screen>
        );
    }
    if (query.isPending) {
        return <DumpSkeleton />;
    }
    // A link can change dumpId in place, and no sheet or scroll position may carry over.
    return (
        <DumpContent
            key={query.data.id}
            dump={query.data}
            isCached={query.isError}
            onRetry={query.refetch}
        />
    );
};

export default DumpDetailScreen;
