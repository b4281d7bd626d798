import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CachedDataNotice, RetryNotice, SignInCard, Spacing} from '../../components';
import TotalsCard from './TotalsCard';

const ActivityHeader = ({activity: {query, isSignedIn, startRefresh}}) => {
    const {t} = useTranslation();
    return (
        <View style={styles.header}>
            {query.isRefetchError && <CachedDataNotice onRetry={startRefresh} />}
            {query.isLoadingError && (
                <RetryNotice message={t('activity.historyFailed')} onRetry={startRefresh} />
            )}
            {isSignedIn ? (
                <TotalsCard />
            ) : (
                <SignInCard
                    isCompact
                    icon="person-circle-outline"
                    title={t('activity.signedOut.title')}
                    message={t('activity.signedOut.message')}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingTop: Spacing.lg}
});

export default ActivityHeader;
