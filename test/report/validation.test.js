import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {enterText, pressControl} from '../support/createTestApp';
import {launchReportForm, submitReport, takePhoto} from './support';

it('shows no error before the first Submit', async () => {
    await launchReportForm();

    await pressControl('Bag', 'radio');

    expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
    'Add at least one photo',
    'Place the pin where the dump is',
    'Choose a size',
    'Choose at least one waste type'
])('blocks an empty form with "%s"', async message => {
    await launchReportForm({device: {gps: 'searching'}});

    await pressControl('Submit');

    expect(screen.getByRole('alert', {name: message})).toBeOnTheScreen();
});

it('clears an error when its field is corrected', async () => {
    await launchReportForm();
    await pressControl('Submit');

    await takePhoto();

    expect(screen.queryByText('Add at least one photo')).toBeNull();
});

it('scrolls to the topmost invalid field', async () => {
    await launchReportForm();
    await takePhoto();
    fireEvent(screen.getByText('How big is it?'), 'layout', {
        nativeEvent: {layout: {y: 416, height: 200}}
    });
    fireEvent(screen.getByText('What is in it?'), 'layout', {
        nativeEvent: {layout: {y: 640, height: 300}}
    });

    await pressControl('Submit');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 400, animated: true});
});

it('accepts a note of 500 emoji', async () => {
    const app = await launchReportForm();
    const note = '\u{1F5D1}'.repeat(500);
    await enterText('Note', note);

    await submitReport();

    expect(app.server.dumps).toMatchObject([{note}]);
});

it('rejects a note of 501 characters', async () => {
    await launchReportForm();
    await enterText('Note', 'a'.repeat(501));

    await submitReport();

    expect(screen.getByRole('alert', {name: /Shorten the note/})).toBeOnTheScreen();
});
