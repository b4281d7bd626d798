import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet, ListRow} from '../../components';

const findLabel = (options, value) => options.find(option => option.value === value).label;

/** A setting whose options open in a sheet. A value of null follows systemValue. */
const ChoiceRow = ({icon, label, options, value, systemValue, onChange}) => {
    const {t} = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const systemLabel = t('settings.systemOption', {value: findLabel(options, systemValue)});
    const allOptions = [{value: null, label: systemLabel}, ...options];

    return (
        <>
            <ListRow
                icon={icon}
                label={label}
                value={findLabel(allOptions, value)}
                onPress={() => setIsSheetOpen(true)}
            />
            <ChoiceSheet
                visible={isSheetOpen}
                title={label}
                options={allOptions}
                value={value}
                onChange={onChange}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
};

export default ChoiceRow;
