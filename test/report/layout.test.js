import {fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {launchReportForm} from './support';

it('scrolls the focused note into view when the keyboard opens', async () => {
    await launchReportForm();
    fireEvent(screen.getByText('Note'), 'layout', {nativeEvent: {layout: {y: 916, height: 140}}});
    TextInput.prototype.isFocused.mockReturnValueOnce(true);

    fireEvent(screen.getByTestId('scroll-layout'), 'layout', {
        nativeEvent: {layout: {height: 300}}
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 900, animated: true});
});

describe('at a 200% font scale', () => {
    it('turns the option tiles into rows', async () => {
        await launchReportForm({fontScale: 2});

        expect(screen.getByRole('radio', {name: 'Bag'})).toHaveStyle({
            flexBasis: '100%',
            flexDirection: 'row'
        });
    });

    it('scrolls Submit with the content', async () => {
        await launchReportForm({fontScale: 2});

        const scrollView = within(screen.getByTestId('scroll-layout'));
        expect(scrollView.getByRole('button', {name: 'Submit'})).toBeOnTheScreen();
    });
});
