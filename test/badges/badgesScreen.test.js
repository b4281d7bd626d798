import {screen, within} from '@testing-library/react-native';
import {listBadges} from '../standInServer/accountHandlers';
import {advanceTime, createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {holdRequests} from '../support/serverControls';

const openBadges = async ({reportCount = 3, ...options} = {}) => {
    const app = createTestApp({isSignedIn: true, ...options});
    for (let index = 0; index < reportCount; index++) {
        app.server.addAction(app.user, {lat: 40 + index});
    }
    await app.launch('Badges');
    return app;
};

const countTilesByRow = () =>
    screen.getAllByTestId('badge-row').map(row => within(row).getAllByRole('button').length);

it('shows a skeleton while the badges load', async () => {
    const app = createTestApp();
    holdRequests(app.server, 'list_badges');

    await app.launch('Badges');

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('shows the progress of a locked badge', async () => {
    await openBadges();

    expect(screen.getByRole('button', {name: /^Spotter, locked/})).toHaveTextContent(
        /3\/10 reports/
    );
});

it('caps the progress of an earned badge at its threshold', async () => {
    await openBadges();

    expect(screen.getByText('1/1 report')).toBeOnTheScreen();
});

it('shows the date of an earned badge', async () => {
    await openBadges();

    expect(screen.getByRole('button', {name: /^First Report, earned/})).toHaveTextContent(
        /8 Jan 2027/
    );
});

it.each([
    [0, '1 more report to First Report'],
    [3, '1 more clean-up to Cleaner']
])('after %i reports, names the next goal "%s"', async (reportCount, expectedGoal) => {
    await openBadges({reportCount});

    expect(screen.getByText(expectedGoal)).toBeOnTheScreen();
});

it('congratulates a user who has every badge', async () => {
    const app = createTestApp({isSignedIn: true});
    const awardedAt = new Date().toISOString();
    const items = listBadges(app.server, app.user).map(badge => ({
        ...badge,
        progress: 50,
        awardedAt
    }));
    app.server.handlers.list_badges = () => ({items, nextCursor: null});

    await app.launch('Badges');

    expect(screen.getByText('You earned every badge')).toBeOnTheScreen();
});

it('lays the badges out in rows of 2, 3 and 2', async () => {
    await openBadges();

    expect(countTilesByRow()).toEqual([2, 3, 2]);
});

it('lays the badges out in one column under large text', async () => {
    await openBadges({fontScale: 2});

    expect(countTilesByRow()).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

it('says in the sheet how to earn a locked badge', async () => {
    await openBadges();

    await pressControl(/^Watchdog/);

    expect(screen.getByText('Report 50 dumps.')).toBeOnTheScreen();
});

it('says in the sheet when a badge was earned', async () => {
    await openBadges();

    await pressControl(/^First Report/);

    expect(screen.getByText('Earned 8 Jan 2027')).toBeOnTheScreen();
});

it('leads a signed-out user to Sign-in', async () => {
    await openBadges({isSignedIn: false});

    await pressControl('Sign in');

    expect(getRouteName()).toBe('SignIn');
});

it('loads the badges through Retry after an error', async () => {
    const app = await openBadges({device: {hasServerErrors: true}});
    await app.setDevice({hasServerErrors: false});

    await pressControl('Retry');

    expect(screen.getByText('3/10 reports')).toBeOnTheScreen();
});

it('shows cached badges with a notice after an offline restart', async () => {
    const app = await openBadges();
    await app.setDevice({isAirplaneMode: true});
    await advanceTime(120_000);

    await app.restart('Badges');

    expect(screen.getByText('3/10 reports')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Showing saved data/);
});
