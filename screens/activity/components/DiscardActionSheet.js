import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useQueuedActions, useRuntime} from '../../../hooks';
import {isUnsent} from '../../../queue';
import {ConfirmSheet} from '../../components';

/** Open while localId names an unsent action, so it closes if that is sent in the meantime. */
const DiscardActionSheet = ({localId, onClose}) => {
    const {t} = useTranslation();
    const {queue} = useRuntime();
    const actions = useQueuedActions();
    const {mutate, reset, isPending, isError} = useMutation({
        mutationFn: () => queue.discardAction(localId)
    });

    const handleCancel = () => {
        reset();
        onClose();
    };

    return (
        <ConfirmSheet
            visible={actions.some(action => action.localId === localId && isUnsent(action))}
            title={t('activity.discard.title')}
            message={t('activity.discard.message')}
            confirmLabel={t('activity.discard.confirm')}
            cancelLabel={t('activity.discard.cancel')}
            isBusy={isPending}
            error={isError && t('activity.discard.failed')}
            onConfirm={mutate}
            onCancel={handleCancel}
        />
    );
};

export default DiscardActionSheet;
