import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DumpCardPlaceholder, RetryNotice, Skeleton, Spacing} from '../../components';

const NextPageFooter = ({hasFailed, onRetry}) => {
    const {t} = useTranslation();
    return hasFailed ? (
        <RetryNotice
            message={t('dumpList.loadMoreFailed')}
            onRetry={onRetry}
            style={styles.footer}
        />
    ) : (
        <Skeleton style={styles.footer}>
            <DumpCardPlaceholder />
        </Skeleton>
    );
};

const styles = StyleSheet.create({
    footer: {marginHorizontal: Spacing.lg, marginBottom: Spacing.md}
});

export default NextPageFooter;
