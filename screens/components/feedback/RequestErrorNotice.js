import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks';
import Notice from './Notice';

/** Shows nothing without error. A 4xx has no Retry, since the same request would be refused. */
const RequestErrorNotice = ({error, onRetry}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    if (!error) {
        return null;
    }
    const isRefused = error.status >= 400 && error.status < 500;
    return (
        <Notice
            tone="danger"
            message={formatError(error.code)}
            action={isRefused ? undefined : {label: t('common.retry'), onPress: onRetry}}
        />
    );
};

export default RequestErrorNotice;
