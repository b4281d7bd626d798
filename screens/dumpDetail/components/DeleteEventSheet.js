import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks';
import {ConfirmSheet} from '../../components';
import {useDeleteEventMutation} from '../hooks/useDeleteEventMutation';

const DeleteEventSheet = ({dump, event, onClose}) => {
    const {t} = useTranslation();
    const {formatError} = useFormatters();
    const navigation = useNavigation();
    const {mutate, reset, isPending, isSuccess, error} = useDeleteEventMutation(dump);
    const isOnlyEvent = dump.events.every(({id}) => id === event?.id);

    const handleClose = () => {
        reset();
        onClose();
    };
    const handleDeleted = () => {
        handleClose();
        if (isOnlyEvent) {
            navigation.goBack();
        }
    };

    return (
        <ConfirmSheet
            visible={event !== null}
            title={t('dumpDetail.delete.title')}
            message={
                isOnlyEvent
                    ? t('dumpDetail.delete.onlyEventMessage')
                    : t('dumpDetail.delete.message')
            }
            confirmLabel={t('dumpDetail.delete.confirm')}
            isBusy={isPending || isSuccess}
            error={error && formatError(error.code)}
            onConfirm={() => mutate(event.id, {onSuccess: handleDeleted})}
            onCancel={handleClose}
        />
    );
};

export default DeleteEventSheet;
