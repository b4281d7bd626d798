import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RadioGroup, Sheet} from '../../components';

const findLabel = (options, value) => options.find(option => option.value === value).label;

/** A setting whose options open in a sheet. A value of null follows systemValue. */
const ChoiceRow = ({icon, label, options, value, systemValue, onChange}) => {
    const {t} = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const systemLabel = t('settings.systemOption', {value: findLabel(options, systemValue)});
    const allOptions = [{value: null, label: systemLabel}, ...options];

    const handleChange = nextValue => {
        setIsOpen(false);
        onChange(nextValue);
    };

    return (
        <>
            <ListRow
                icon={icon}
                label={label}
                value={findLabel(allOptions, value)}
                onPress={() => setIsOpen(true)}
            />
            <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
                <RadioGroup
                    label={label}
                    options={allOptions}
                    value={value}
                    onChange={handleChange}
                />
            </Sheet>
        </>
    );
};

export default ChoiceRow;
