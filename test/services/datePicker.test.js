import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createDatePicker} from '../../services/datePicker';

const VALUE = new Date(2027, 0, 4);
const MAXIMUM_DATE = new Date(2027, 0, 8);
const PICKED_DATE = new Date(2027, 0, 6);

const renderCalendar = platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    const {Calendar} = createDatePicker();
    const props = {
        label: 'From',
        value: VALUE,
        maximumDate: MAXIMUM_DATE,
        language: 'sk',
        onChange: jest.fn(),
        onClose: jest.fn()
    };
    render(<Calendar {...props} />);
    return {Calendar, props};
};

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
    const pickDate = date =>
        fireEvent(screen.getByLabelText('From'), 'change', {
            nativeEvent: {timestamp: date.getTime()}
        });

    it("shows an inline calendar in the app's language", () => {
        renderCalendar('ios');

        expect(screen.getByLabelText('From').props).toMatchObject({
            mode: 'date',
            displayIOS: 'inline',
            date: VALUE.getTime(),
            maximumDate: MAXIMUM_DATE.getTime(),
            locale: 'sk'
        });
    });

    it('reports the picked date', () => {
        const {props} = renderCalendar('ios');

        pickDate(PICKED_DATE);

        expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
    });

    it('stays open after a change', () => {
        const {props} = renderCalendar('ios');

        pickDate(PICKED_DATE);

        expect(props.onClose).not.toHaveBeenCalled();
    });
});

describe('on Android', () => {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

    beforeEach(() => {
        jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
        jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
    });

    it('opens a date dialog', () => {
        renderCalendar('android');

        expect(getDialogOptions()).toMatchObject({
            mode: 'date',
            value: VALUE,
            maximumDate: MAXIMUM_DATE
        });
    });

    it('reports the confirmed date', () => {
        const {props} = renderCalendar('android');

        getDialogOptions().onValueChange({nativeEvent: {}}, PICKED_DATE);

        expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
    });

    it.each(['onValueChange', 'onDismiss', 'onError'])('closes after %s', callbackName => {
        const {props} = renderCalendar('android');

        getDialogOptions()[callbackName]();

        expect(props.onClose).toHaveBeenCalledTimes(1);
    });

    it('does not reopen the dialog when it renders again', () => {
        const {Calendar, props} = renderCalendar('android');

        screen.rerender(<Calendar {...props} onChange={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it('dismisses the dialog when it unmounts', () => {
        renderCalendar('android');

        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
});
