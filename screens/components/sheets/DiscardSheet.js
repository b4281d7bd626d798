import {useTranslation} from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

/** guard is the result of useDiscardGuard. */
const DiscardSheet = ({guard}) => {
    const {t} = useTranslation();
    return (
        <ConfirmSheet
            visible={guard.isConfirming}
            title={t('common.discardTitle')}
            message={t('common.discardMessage')}
            confirmLabel={t('common.discard')}
            cancelLabel={t('common.keepEditing')}
            onConfirm={guard.confirmDiscard}
            onCancel={guard.cancelDiscard}
        />
    );
};

export default DiscardSheet;
