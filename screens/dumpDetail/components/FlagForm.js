import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useApiClient} from '../../../api/client';
import {FLAG_REASONS, flagEvent} from '../../../api/events';
import {useFormatters} from '../../../hooks';
import {hideEvent, showToast} from '../../../reducers';
import {Button, Notice, RadioGroup} from '../../components';

const FlagForm = ({eventId, onClose}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const dispatch = useDispatch();
    const client = useApiClient();
    const [reason, setReason] = useState(null);
    const {mutate, isPending, isSuccess, error} = useMutation({
        mutationFn: () => flagEvent(client, {eventId, reason}),
        onSuccess: () => {
            dispatch(showToast({title: t('dumpDetail.flag.sent')}));
        }
    });

    // Hiding does not wait for the server, so that it also works offline.
    const handleSend = () => {
        dispatch(hideEvent(eventId));
        mutate(undefined, {onSuccess: onClose});
    };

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
                onPress={handleSend}
            />
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
    );
};

export default FlagForm;
