import {useTranslation} from 'react-i18next';
import Notice from './Notice';

/** A Notice about a failed request, with Retry. */
const RetryNotice = ({onRetry, ...noticeProps}) => {
    const {t} = useTranslation();

    return (
        <Notice
            icon="cloud-offline-outline"
            action={{label: t('common.retry'), onPress: onRetry}}
            {...noticeProps}
        />
    );
};

export default RetryNotice;
