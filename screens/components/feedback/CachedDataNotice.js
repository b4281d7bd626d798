import {useTranslation} from 'react-i18next';
import RetryNotice from './RetryNotice';

/** Shown when a refetch has failed and the screen displays earlier data. */
const CachedDataNotice = ({onRetry, style}) => {
    const {t} = useTranslation();
    return <RetryNotice message={t('common.cachedData')} onRetry={onRetry} style={style} />;
};

export default CachedDataNotice;
