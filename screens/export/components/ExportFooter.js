import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../../api/ApiError';
import {useFormatters, useIsOnline} from '../../../hooks';
import {Button, Notice} from '../../components';
import {useFileExport} from '../hooks/useFileExport';
import FormatField from './FormatField';

/** Returns the props of a Notice that says why no export is possible, or null. */
const findBlockingNotice = ({t, isOnline, summary}) => {
    if (!isOnline) {
        return {icon: 'cloud-offline-outline', message: t('export.offline')};
    }
    if (summary?.exceedsLimit) {
        return {message: t('errors.export_too_large')};
    }
    if (summary?.totalCount === 0) {
        return {icon: 'funnel-outline', tone: 'neutral', message: t('export.noRows')};
    }
    return null;
};

const ExportFooter = ({filter, summary}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const isOnline = useIsOnline();
    const [format, setFormat] = useState('csv');
    const {isExporting, error, startExport} = useFileExport({filter, format});
    const blockingNotice = findBlockingNotice({t, isOnline, summary});

    if (blockingNotice) {
        return (
            <>
                <Notice {...blockingNotice} />
                <Button icon="share-outline" label={t('export.submit')} disabled />
            </>
        );
    }

    const submitLabel = summary
        ? t('export.submitCount', {count: summary.totalCount})
        : t('export.submit');
    return (
        <>
            {error && (
                <Notice
                    tone="danger"
                    message={
                        error instanceof ApiError ? formatError(error.code) : t('export.fileFailed')
                    }
                />
            )}
            <FormatField format={format} onChange={setFormat} />
            <Button
                icon="share-outline"
                label={isExporting ? t('export.working') : submitLabel}
                isBusy={isExporting}
                onPress={startExport}
            />
        </>
    );
};

export default ExportFooter;
