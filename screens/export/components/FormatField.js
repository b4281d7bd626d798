import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EXPORT_FORMATS} from '../../../api/exports';
import {ChoiceSheet, PickerButton} from '../../components';

const FORMAT_ICONS = {csv: 'document-text-outline', excel: 'grid-outline', geojson: 'map-outline'};

const FormatField = ({format, onChange}) => {
    const {t} = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const label = t('export.format.label');
    const options = Object.keys(EXPORT_FORMATS).map(value => ({
        value,
        icon: FORMAT_ICONS[value],
        label: t(`export.format.${value}.name`),
        description: t(`export.format.${value}.description`)
    }));
    return (
        <>
            <PickerButton
                icon={FORMAT_ICONS[format]}
                label={label}
                value={t(`export.format.${format}.name`)}
                trailingIcon="chevron-down"
                onPress={() => setIsSheetOpen(true)}
            />
            <ChoiceSheet
                visible={isSheetOpen}
                title={label}
                message={t('export.format.privacy')}
                options={options}
                value={format}
                onChange={onChange}
                onClose={() => setIsSheetOpen(false)}
            />
        </>
    );
};

export default FormatField;
