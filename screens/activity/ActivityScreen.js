import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState, Screen, ScreenHeader} from '../components';
import ActivityList from './components/ActivityList';
import ActivitySkeleton from './components/ActivitySkeleton';
import DiscardActionSheet from './components/DiscardActionSheet';
import EmptyActivity from './components/EmptyActivity';
import {useActivity} from './hooks/useActivity';

const ActivityScreen = () => {
    const {t} = useTranslation();
    const activity = useActivity();
    const [localIdToDiscard, setLocalIdToDiscard] = useState(null);
    const {rows, query} = activity;

    const renderContent = () => {
        if (rows.length > 0) {
            return <ActivityList activity={activity} onDiscard={setLocalIdToDiscard} />;
        }
        if (query.isError) {
            return <ErrorState title={t('activity.loadFailed')} query={query} />;
        }
        if (activity.isSignedIn && query.isPending) {
            return <ActivitySkeleton />;
        }
        return <EmptyActivity isSignedIn={activity.isSignedIn} />;
    };

    return (
        <Screen header={<ScreenHeader title={t('activity.title')} />}>
            {renderContent()}
            <DiscardActionSheet
                localId={localIdToDiscard}
                onClose={() => setLocalIdToDiscard(null)}
            />
        </Screen>
    );
};

export default ActivityScreen;
