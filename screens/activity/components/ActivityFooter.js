import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RetryNotice, Spacing, Spinner} from '../../components';

const ActivityFooter = ({query}) => {
    const {t} = useTranslation();
    const isLoading = query.isLoading || query.isFetchingNextPage;
    return (
        <View style={styles.footer}>
            {isLoading && <Spinner />}
            {!isLoading && query.isFetchNextPageError && (
                <RetryNotice message={t('activity.nextPageFailed')} onRetry={query.fetchNextPage} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    footer: {padding: Spacing.lg}
});

export default ActivityFooter;
