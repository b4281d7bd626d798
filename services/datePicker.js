import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';

/**
 * @typedef {object} CalendarProps
 * @property {string} label The accessible name.
 * @property {Date} value Only its day in the device's time zone is significant.
 * @property {Date} maximumDate
 * @property {string} language Android's dialog follows the system's language and theme instead.
 * @property {string} accentColor
 * @property {(date: Date) => void} onChange
 * @property {() => void} onClose The calendar has closed itself and must be unmounted.
 */

/**
 * @typedef {object} DatePickerService
 * @property {import('react').ComponentType<CalendarProps>} Calendar Open while it is mounted:
 *     inline on iOS, and as a dialog on Android.
 */

// It stays open after onChange, which also fires while the month and year wheels turn.
const InlineCalendar = ({label, value, maximumDate, language, accentColor, onChange}) => (
    <DateTimePicker
        accessibilityLabel={label}
        mode="date"
        display="inline"
        value={value}
        maximumDate={maximumDate}
        locale={language}
        accentColor={accentColor}
        onValueChange={(event, date) => onChange(date)}
        style={styles.inlineCalendar}
    />
);

// The library's component reopens the dialog, at value, whenever a callback's identity changes.
const DialogCalendar = ({value, maximumDate, onChange, onClose}) => {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: 'date',
            value,
            maximumDate,
            onValueChange: (event, date) => {
                onChange(date);
                onClose();
            },
            onDismiss: onClose,
            onError: onClose
        })
    );

    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss('date');
        };
    }, []);

    return null;
};

const styles = StyleSheet.create({
    inlineCalendar: {alignSelf: 'center'}
});

/** @returns {DatePickerService} */
export const createDatePicker = () => ({
    Calendar: Platform.OS === 'android' ? DialogCalendar : InlineCalendar
});
