import {fireEventAsync, screen} from '@testing-library/react-native';
import {pressControl, settleUpdates} from '../support/createTestApp';
import {getLastQuery} from '../support/serverControls';
import {launchExport} from './support';

const launchWithDateRange = async options => {
    const app = await launchExport(options);
    await pressControl('Choose dates', 'radio');
    return app;
};

const pickDate = async (label, date) => {
    await pressControl(new RegExp(`^${label},`));
    await fireEventAsync(screen.getByTestId('calendar'), 'change', date);
    await settleUpdates();
};

it('starts a date range with the past month', async () => {
    await launchWithDateRange();

    expect(screen.getByRole('button', {name: 'From, 8 Dec 2026'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'To, 8 Jan 2027'})).toBeOnTheScreen();
});

it('covers the whole local day when both bounds are 15 January', async () => {
    const app = await launchWithDateRange();
    await pickDate('From', new Date(2026, 0, 15, 9, 30));
    await pickDate('To', new Date(2026, 0, 15, 9, 30));

    await pressControl('Export 3 dumps');

    expect(getLastQuery(app.server, 'export_csv')).toMatchObject({
        createdFrom: new Date(2026, 0, 15).toISOString(),
        createdBefore: new Date(2026, 0, 16).toISOString()
    });
});

it('moves From back when To is set before it', async () => {
    await launchWithDateRange();

    await pickDate('To', new Date(2026, 4, 15));

    expect(screen.getByRole('button', {name: 'From, 15 May 2026'})).toBeOnTheScreen();
});

it('moves To forward when From is set after it', async () => {
    await launchWithDateRange();
    await pickDate('To', new Date(2026, 11, 20));

    await pickDate('From', new Date(2027, 0, 2));

    expect(screen.getByRole('button', {name: 'To, 2 Jan 2027'})).toBeOnTheScreen();
});

it('offers no day after today', async () => {
    await launchWithDateRange();

    await pressControl(/^To,/);

    const endOfToday = new Date(2027, 0, 8, 23, 59, 59, 999);
    expect(screen.getByTestId('calendar')).toHaveProp('maximumDate', endOfToday);
});

it('unmounts a calendar that has closed itself', async () => {
    await launchWithDateRange();
    await pressControl(/^From,/);

    await fireEventAsync(screen.getByTestId('calendar'), 'close');

    expect(screen.queryByTestId('calendar')).not.toBeOnTheScreen();
});

it('sends no dates after a return to "Any time"', async () => {
    const app = await launchWithDateRange();
    await pickDate('From', new Date(2027, 0, 2));
    await pressControl('Any time', 'radio');

    await pressControl('Export 3 dumps');

    expect(getLastQuery(app.server, 'export_csv')).not.toHaveProperty('createdFrom');
});

it('stacks the two dates under large text', async () => {
    await launchWithDateRange({fontScale: 2});

    expect(screen.getByTestId('date-bounds')).not.toHaveStyle({flexDirection: 'row'});
});
