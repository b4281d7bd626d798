import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice, Spacing, Spinner} from '../../components';

const ActivityFooter = ({query}) => {
    const {t} = useTranslation();
    const isLoading = query.isLoading || query.isFetchingNextPage;
    return (
        <View style={styles.footer}>
            {isLoading && <Spinner />}
            {!isLoading && query.isFetchNextPageError && (
                <Notice
                    message={t('activity.nextPageFailed')}
                    action={{label: t('common.retry'), onPress: query.fetchNextPage}}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    footer: {padding: Spacing.lg}
});

export default ActivityFooter;
