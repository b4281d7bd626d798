import {useTranslation} from 'react-i18next';
import {DUMP_SIZES} from '../../../utils/dumpAttributes';
import {Field} from '../../components';
import {OptionGrid, OptionTile} from './OptionTile';
import SizePicture from './SizePicture';

// Four equal columns are narrower than "Wheelbarrow".
const COLUMN_COUNT = 2;

const SizeField = ({value, error, onChange, onLayout}) => {
    const {t} = useTranslation();
    return (
        <Field label={t('report.size.label')} error={error} onLayout={onLayout}>
            <OptionGrid role="radiogroup" aria-label={t('report.size.label')}>
                {DUMP_SIZES.map(size => (
                    <OptionTile
                        key={size}
                        role="radio"
                        label={t(`dump.size.${size}`)}
                        isSelected={size === value}
                        columnCount={COLUMN_COUNT}
                        onPress={() => onChange(size)}>
                        <SizePicture size={size} />
                    </OptionTile>
                ))}
            </OptionGrid>
        </Field>
    );
};

export default SizeField;
