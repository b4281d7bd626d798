import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectStatusFilter, updateFilters} from '../../../reducers';
import {STATUS_FILTERS} from '../../../utils/dumpAttributes';
import {SegmentedControl} from '../controls';

const StatusFilter = ({style}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const status = useSelector(selectStatusFilter);
    return (
        <SegmentedControl
            label={t('dump.statusLabel')}
            options={STATUS_FILTERS.map(value => ({value, label: t(`dump.statusFilter.${value}`)}))}
            value={status}
            onChange={value => dispatch(updateFilters({status: value}))}
            style={style}
        />
    );
};

export default StatusFilter;
