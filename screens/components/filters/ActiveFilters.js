import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {updateFilters} from '../../../reducers';
import {getCountryName} from '../../../utils/countries';
import FilterChip from './FilterChip';
import {listSizeOptions, listTypeOptions} from './filterOptions';

const buildCountryOption = (country, language) => ({
    label: getCountryName(country, language),
    icon: 'flag-outline',
    isSelected: true,
    toggleAction: updateFilters({area: 'map'})
});

/** One chip per active filter, which a press removes. The parent lays them out. */
const ActiveFilters = ({country, types, sizes}) => {
    const {t, i18n} = useTranslation();
    const dispatch = useDispatch();
    const options = [
        ...(country ? [buildCountryOption(country, i18n.language)] : []),
        ...listTypeOptions(t, types),
        ...listSizeOptions(t, sizes)
    ].filter(option => option.isSelected);

    return options.map(({toggleAction, ...option}) => (
        <FilterChip
            key={option.label}
            {...option}
            aria-label={t('dumpList.filters.remove', {name: option.label})}
            trailingIcon="close"
            onPress={() => dispatch(toggleAction)}
        />
    ));
};

export default ActiveFilters;
