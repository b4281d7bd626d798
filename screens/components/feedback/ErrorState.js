import {useTranslation} from 'react-i18next';
import {useAnnouncement, useFormatters} from '../../../hooks';
import EmptyState from './EmptyState';

/** Shown in place of a screen's content when query has failed and has no data. */
const ErrorState = ({title, query}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    useAnnouncement(title);
    return (
        <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={title}
            message={formatError(query.error.code)}
            action={{label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch()}}
        />
    );
};

export default ErrorState;
