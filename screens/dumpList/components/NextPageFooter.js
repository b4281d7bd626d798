import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DumpCardPlaceholder, Notice, Skeleton, Spacing} from '../../components';

const NextPageFooter = ({hasFailed, onRetry}) => {
    const {t} = useTranslation();
    return hasFailed ? (
        <Notice
            icon="cloud-offline-outline"
            message={t('dumpList.loadMoreFailed')}
            action={{label: t('common.retry'), onPress: onRetry}}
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
