import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useApiClient} from '../../../api/client';
import {FLAG_REASONS, flagEvent} from '../../../api/events';
import {useFormatters, useRequest} from '../../../hooks';
import {hideEvent, showToast} from '../../../reducers';
import {Button, Notice, RadioGroup} from '../../components';

const FlagForm = ({eventId, onClose}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const dispatch = useDispatch();
    const client = useApiClient();
    const [reason, setReason] = useState(null);
    const {send, isPending, isSuccess, error} = useRequest({
        sendRequest: async () => {
            // Hiding does not wait for the server, so that it also works offline.
            dispatch(hideEvent(eventId));
            await flagEvent(client, {eventId, reason});
            dispatch(showToast({title: t('dumpDetail.flag.sent')}));
        },
        onSuccess: onClose
    });

    return (
        <>
            <RadioGroup
                label={t('dumpDetail.flag.reasonLabel')}
                options={FLAG_REASONS.map(value => ({
                    value,
                    label: t(`dumpDetail.flag.reason.${value}`)
                }))}
                value={reason}
                onChange={setReason}
            />
            {error && (
                <Notice
                    tone="danger"
                    message={t('dumpDetail.flag.failed', {cause: formatError(error.code)})}
                />
            )}
            <Button
                icon={error ? 'refresh' : 'flag'}
                label={error ? t('common.retry') : t('dumpDetail.flag.send')}
                disabled={reason === null}
                isBusy={isPending || isSuccess}
                onPress={send}
            />
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
    );
};

export default FlagForm;
