import {useTranslation} from 'react-i18next';
import {Button} from '../controls';
import {Notice} from '../feedback';
import Sheet from './Sheet';

/** Asks before a destructive action. error is the message of a failed attempt. */
const ConfirmSheet = ({
    confirmLabel,
    cancelLabel,
    isBusy,
    error,
    onConfirm,
    onCancel,
    children,
    ...sheetProps
}) => {
    const {t} = useTranslation();
    return (
        <Sheet onClose={onCancel} {...sheetProps}>
            {children}
            {error && <Notice tone="danger" message={error} />}
            <Button
                variant="danger"
                label={confirmLabel}
                isBusy={isBusy}
                onPress={() => onConfirm()}
            />
            <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onCancel()}
            />
        </Sheet>
    );
};

export default ConfirmSheet;
