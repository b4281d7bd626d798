import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks';
import {ConfirmSheet} from '../../components';
import {useEventDeletion} from '../hooks/useEventDeletion';

const DeleteEventSheet = ({dump, event, onClose}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const {send, clearResult, isPending, isSuccess, error} = useEventDeletion({
        dump,
        eventId: event?.id,
        onSuccess: () => handleClose()
    });

    const handleClose = () => {
        clearResult();
        onClose();
    };

    return (
        <ConfirmSheet
            visible={event !== null}
            title={t('dumpDetail.delete.title')}
            message={
                dump.events.length === 1
                    ? t('dumpDetail.delete.onlyEventMessage')
                    : t('dumpDetail.delete.message')
            }
            confirmLabel={t('dumpDetail.delete.confirm')}
            isBusy={isPending || isSuccess}
            error={error && formatError(error.code)}
            onConfirm={send}
            onCancel={handleClose}
        />
    );
};

export default DeleteEventSheet;
