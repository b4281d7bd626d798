import {RadioGroup} from '../controls';
import Sheet from './Sheet';

/** A RadioGroup in a sheet, which closes once an option is chosen. */
const ChoiceSheet = ({title, options, value, onChange, onClose, ...sheetProps}) => {
    const handleChange = nextValue => {
        onClose();
        onChange(nextValue);
    };

    return (
        <Sheet title={title} onClose={onClose} {...sheetProps}>
            <RadioGroup label={title} options={options} value={value} onChange={handleChange} />
        </Sheet>
    );
};

export default ChoiceSheet;
