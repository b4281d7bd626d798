import {useTranslation} from 'react-i18next';
import {useQueuedActions, useRequest, useRuntime} from '../../../hooks';
import {isUnsent} from '../../../queue';
import {ConfirmSheet} from '../../components';

/** Open while localId names an unsent action, so it closes if that is sent in the meantime. */
const DiscardActionSheet = ({localId, onClose}) => {
    const {t} = useTranslation();
    const {queue} = useRuntime();
    const actions = useQueuedActions();
    const request = useRequest({sendRequest: () => queue.discardAction(localId)});

    const handleCancel = () => {
        request.clearResult();
        onClose();
    };

    return (
        <ConfirmSheet
            visible={actions.some(action => action.localId === localId && isUnsent(action))}
            title={t('activity.discard.title')}
            message={t('activity.discard.message')}
            confirmLabel={t('activity.discard.confirm')}
            cancelLabel={t('activity.discard.cancel')}
            isBusy={request.isPending}
            error={request.error && t('activity.discard.failed')}
            onConfirm={request.send}
            onCancel={handleCancel}
        />
    );
};

export default DiscardActionSheet;
