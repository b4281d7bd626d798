import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useMapViewport} from '../../../hooks';
import {selectFilters, updateFilters} from '../../../reducers';
import {getCountryName} from '../../../utils/countries';
import {PickerButton, SegmentedControl} from '../controls';
import {Field} from '../forms';

/** Chooses the map area or a country. children are shown while the map area is chosen. */
const AreaField = ({onPickCountry, controlStyle, children}) => {
    const {t, i18n} = useTranslation();
    const dispatch = useDispatch();
    const {area, country} = useSelector(selectFilters);
    const viewport = useMapViewport();

    const handleChange = nextArea => {
        if (nextArea === 'country' && !country) {
            onPickCountry();
        } else {
            dispatch(updateFilters({area: nextArea}));
        }
    };

    const options = [
        {value: 'map', label: viewport ? t('dumpList.area.map') : t('dumpList.area.world')},
        {value: 'country', label: t('dumpList.area.country')}
    ];
    return (
        <Field label={t('dumpList.area.label')}>
            <SegmentedControl
                label={t('dumpList.area.label')}
                options={options}
                value={area}
                onChange={handleChange}
                style={controlStyle}
            />
            {area === 'country' ? (
                <PickerButton
                    icon="flag-outline"
                    label={t('dumpList.area.country')}
                    value={getCountryName(country, i18n.language)}
                    trailingIcon="chevron-forward"
                    onPress={() => onPickCountry()}
                />
            ) : (
                children
            )}
        </Field>
    );
};

export default AreaField;
