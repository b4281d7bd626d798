import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CachedDataNotice, Notice, Spacing} from '../../components';
import SignInRow from './SignInRow';
import TotalsCard from './TotalsCard';

const ActivityHeader = ({activity: {query, isSignedIn, refreshActivity}}) => {
    const {t} = useTranslation();
    return (
        <View style={styles.header}>
            {query.isRefetchError && <CachedDataNotice onRetry={refreshActivity} />}
            {query.isLoadingError && (
                <Notice
                    icon="cloud-offline-outline"
                    message={t('activity.historyFailed')}
                    action={{label: t('common.retry'), onPress: refreshActivity}}
                />
            )}
            {isSignedIn ? <TotalsCard /> : <SignInRow />}
        </View>
    );
};

const styles = StyleSheet.create({
    header: {gap: Spacing.md, paddingHorizontal: Spacing.lg, paddingTop: Spacing.lg}
});

export default ActivityHeader;
