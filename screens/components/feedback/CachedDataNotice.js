import {useTranslation} from 'react-i18next';
import Notice from './Notice';

/** Shown when a refetch has failed and the screen displays earlier data. */
const CachedDataNotice = ({onRetry, style}) => {
    const {t} = useTranslation();
    return (
        <Notice
            icon="cloud-offline-outline"
            message={t('common.cachedData')}
            action={{label: t('common.retry'), onPress: onRetry}}
            style={style}
        />
    );
};

export default CachedDataNotice;
