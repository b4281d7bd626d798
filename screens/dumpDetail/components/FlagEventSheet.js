import {useTranslation} from 'react-i18next';
import {Sheet} from '../../components';
import FlagForm from './FlagForm';

const FlagEventSheet = ({event, onClose}) => {
    const {t} = useTranslation();
    return (
        <Sheet
            visible={event !== null}
            title={t('dumpDetail.flag.title')}
            message={t('dumpDetail.flag.message')}
            onClose={onClose}>
            {event && <FlagForm eventId={event.id} onClose={onClose} />}
        </Sheet>
    );
};

export default FlagEventSheet;
