import dayjs from 'dayjs';
import {Fonts, Radius, Spacing, TextSizes} from '../../screens/components/theme';

const INPUT_FORMAT = 'YYYY-MM-DD';

const INPUT_STYLE = {
    ...Fonts.medium,
    fontSize: TextSizes.body.fontSize,
    padding: Spacing.md,
    border: '1px solid',
    borderRadius: Radius.field,
    colorScheme: 'light dark'
};

const FakeCalendar = ({label, value, maximumDate, onChange}) => (
    <input
        type="date"
        required
        aria-label={label}
        defaultValue={dayjs(value).format(INPUT_FORMAT)}
        // Makes a partly typed year, such as 0020, invalid.
        min="1900-01-01"
        max={dayjs(maximumDate).format(INPUT_FORMAT)}
        onChange={({target}) => target.validity.valid && onChange(dayjs(target.value).toDate())}
        style={INPUT_STYLE}
    />
);

/** @returns {import('../../services/datePicker').DatePickerService} */
export const createFakeDatePicker = () => ({Calendar: FakeCalendar});
