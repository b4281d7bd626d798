import {screen} from '@testing-library/react-native';
import {advanceTime, createTestApp, pressControl} from '../support/createTestApp';
import {TRANSITION_MS} from '../support/durations';
import {awardBadges} from '../support/serverControls';
import {storeOwnReport} from '../support/storeQueuedAction';

const earnBadges = async (awardedBadges, routeName) => {
    const app = createTestApp({isSignedIn: true, device: {isAirplaneMode: true}});
    awardBadges(app.server, awardedBadges);
    await storeOwnReport(app);
    await app.launch(routeName);
    await app.setDevice({isAirplaneMode: false});
    await advanceTime(TRANSITION_MS);
};

it('presents the badge that an action has earned', async () => {
    await earnBadges(['first_report']);

    expect(screen.getByRole('heading', {name: 'First Report'})).toBeOnTheScreen();
});

it('presents several new badges in turn', async () => {
    await earnBadges(['spotter', 'globetrotter']);

    await pressControl('Done');

    expect(screen.getByRole('heading', {name: 'Globetrotter'})).toBeOnTheScreen();
});

it('closes after the last new badge', async () => {
    await earnBadges(['first_report']);

    await pressControl('Done');
    await advanceTime(TRANSITION_MS);

    expect(screen.queryByText('New badge')).toBeNull();
});

it('does not interrupt a form', async () => {
    await earnBadges(['first_report'], 'Support');

    expect(screen.queryByText('New badge')).toBeNull();
});
