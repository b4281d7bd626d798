import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectFilters} from '../../../reducers';
import {Button} from '../controls';
import {Sheet} from '../sheets';
import ChipField from './ChipField';
import {listSizeOptions, listTypeOptions} from './filterOptions';

/** Edits the waste types and sizes, which apply at once. children are shown above them. */
const FilterSheet = ({visible, closeLabel, onClose, children}) => {
    const {t} = useTranslation();
    const {types, sizes} = useSelector(selectFilters);
    return (
        <Sheet visible={visible} title={t('dumpList.filters.title')} onClose={onClose}>
            {children}
            <ChipField label={t('dumpList.filters.types')} options={listTypeOptions(t, types)} />
            <ChipField label={t('dumpList.filters.sizes')} options={listSizeOptions(t, sizes)} />
            <Button label={closeLabel ?? t('common.done')} onPress={() => onClose()} />
        </Sheet>
    );
};

export default FilterSheet;
