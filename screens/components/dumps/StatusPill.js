import {useTranslation} from 'react-i18next';
import {Pill} from '../feedback';
import {STATUS_ICONS} from '../theme';

const STATUS_TONES = {reported: 'danger', cleaned: 'success'};

const StatusPill = ({status}) => {
    const {t} = useTranslation();
    return (
        <Pill
            label={t(`dump.status.${status}`)}
            icon={STATUS_ICONS[status]}
            tone={STATUS_TONES[status]}
        />
    );
};

export default StatusPill;
