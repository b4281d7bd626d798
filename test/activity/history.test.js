import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {navigationRef} from '../../routes';
import {
    advanceTime,
    createTestApp,
    getRouteName,
    navigateTo,
    pressControl,
    settleUpdates
} from '../support/createTestApp';
import {STALE_TIME_MS} from '../support/durations';
import {holdRequests} from '../support/serverControls';
import {storeOwnReport} from '../support/storeQueuedAction';

const DAY_SECONDS = 86_400;

// Each report is 1 km from the last, so that the server merges none.
const addReport = ({server, user}, fields) =>
    server.addAction(user, {
        lat: 48 + server.dumps.length / 100,
        placeName: 'Kiln Street',
        ...fields
    });

const launchWithOneReport = async options => {
    const app = createTestApp({isSignedIn: true, ...options});
    addReport(app);
    await app.launch('Activity');
    return app;
};

const reachListEnd = async () => {
    await fireEventAsync(screen.getByTestId('activity-list'), 'endReached');
    await settleUpdates();
};

describe('without entries', () => {
    it('shows a skeleton while the history loads', async () => {
        const app = createTestApp({isSignedIn: true});
        holdRequests(app.server, 'list_activity');

        await app.launch('Activity');

        expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    });

    it.each([true, false])('shows the empty state when isSignedIn is %s', async isSignedIn => {
        await createTestApp({isSignedIn}).launch('Activity');

        expect(screen.getByText('Nothing yet – report your first dump')).toBeOnTheScreen();
    });

    it.each([
        ['Report a dump', 'Report'],
        ['Sign in', 'SignIn']
    ])('leads from "%s" to the %s screen', async (buttonName, expectedRouteName) => {
        await createTestApp().launch('Activity');

        await pressControl(buttonName);

        expect(getRouteName()).toBe(expectedRouteName);
    });
});

describe('the account', () => {
    it('groups entries by day, newest first', async () => {
        const app = createTestApp({isSignedIn: true});
        [3, 1, 0, 0].forEach(ageDays => addReport(app, {ageSeconds: ageDays * DAY_SECONDS}));

        await app.launch('Activity');

        const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
        expect(headings).toEqual(['My Activity', 'Today', 'Yesterday', '5 Jan 2027']);
    });

    it('shows the totals', async () => {
        await launchWithOneReport();

        expect(screen.getByTestId('activity-totals')).toHaveTextContent(
            '1report0updates0clean-ups'
        );
    });

    it('stacks the totals under large text', async () => {
        await launchWithOneReport({fontScale: 2});

        expect(screen.getByTestId('activity-totals')).not.toHaveStyle({flexDirection: 'row'});
    });

    it('opens the dump of an entry', async () => {
        const app = await launchWithOneReport();

        await pressControl(/Kiln Street/);

        expect(navigationRef.getCurrentRoute().params).toEqual({dumpId: app.server.dumps[0].id});
    });

    it('shows the current status of the dump after a pull to refresh', async () => {
        const app = await launchWithOneReport();
        app.server.addEvent(app.server.dumps[0], {kind: 'cleaned'});

        await act(screen.getByTestId('activity-list').props.refreshControl.props.onRefresh);

        expect(await screen.findByText('Now clean')).toBeOnTheScreen();
    });

    it('refetches a stale history on return to the tab', async () => {
        const app = await launchWithOneReport();
        await navigateTo('Settings');
        addReport(app, {placeName: 'Old Quarry'});
        await advanceTime(STALE_TIME_MS);

        await navigateTo('Activity');

        expect(screen.getByText(/Old Quarry/)).toBeOnTheScreen();
    });
});

describe('pages', () => {
    const launchWithTwoPages = async () => {
        const app = createTestApp({isSignedIn: true});
        while (app.server.dumps.length < 31) {
            addReport(app);
        }
        await app.launch('Activity');
        return app;
    };

    it('requests each page once', async () => {
        const app = await launchWithTwoPages();

        await reachListEnd();
        await reachListEnd();

        const cursors = app.server.listRequests('list_activity').map(({query}) => query.cursor);
        expect(cursors).toEqual([null, '30']);
    });

    it('says so when the next page fails', async () => {
        const app = await launchWithTwoPages();
        app.server.hasServerErrors = true;

        await reachListEnd();

        expect(screen.getByRole('alert')).toHaveTextContent('Could not load older entries.');
    });
});

describe('errors', () => {
    it('loads the history on Retry', async () => {
        const app = await launchWithOneReport({device: {hasServerErrors: true}});
        await app.setDevice({hasServerErrors: false});

        await pressControl('Retry');

        expect(screen.getByText(/Kiln Street/)).toBeOnTheScreen();
    });

    it('shows the cached history with a notice after an offline restart', async () => {
        const app = await launchWithOneReport();
        await app.setDevice({isAirplaneMode: true});
        await advanceTime(STALE_TIME_MS);

        await app.restart('Activity');

        expect(screen.getByText(/Kiln Street/)).toBeOnTheScreen();
        expect(screen.getByRole('alert')).toHaveTextContent(/Showing saved data/);
    });

    it('lists the queue with a notice when the history cannot load', async () => {
        const app = createTestApp({isSignedIn: true, device: {isAirplaneMode: true}});
        await storeOwnReport(app);

        await app.launch('Activity');

        expect(screen.getByText(/Mill Road/)).toBeOnTheScreen();
        expect(screen.getByRole('alert')).toHaveTextContent(/Could not load your account/);
    });
});
