import {View} from 'react-native';

/** Tests read its props and fire change and close through screen.getByTestId('calendar'). */
const FakeCalendar = ({label, ...props}) => (
    <View testID="calendar" aria-label={label} {...props} />
);

/** @returns {import('../../services/datePicker').DatePickerService} */
export const createFakeDatePicker = () => ({Calendar: FakeCalendar});
