import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks';
import {ConfirmSheet} from '../../components';
import {useDeleteEventMutation} from '../hooks/useDeleteEventMutation';

const DeleteEventSheet = ({dump, event, onClose}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const {mutate, reset, isPending, isSuccess, error} = useDeleteEventMutation(dump);

    const handleClose = () => {
        reset();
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
            onConfirm={() => mutate(event.id, {onSuccess: handleClose})}
            onCancel={handleClose}
        />
    );
};

export default DeleteEventSheet;
