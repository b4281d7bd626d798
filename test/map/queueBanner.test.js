import {screen} from '@testing-library/react-native';
import {FAILED_FIELDS} from '../support/buildQueuedAction';
import {createTestApp, getRouteName, pressControl} from '../support/createTestApp';
import {delayResponses, refuseRequests} from '../support/serverControls';
import {storeQueuedAction} from '../support/storeQueuedAction';
import {launchMap, listFeatures, listPinStatuses, pressFirstPin} from './support';

const launchWithActions = async (app, ...fieldsList) => {
    for (const fields of fieldsList) {
        await storeQueuedAction(app, fields);
    }
    await launchMap(app);
};

const createOfflineApp = () => createTestApp({device: {isAirplaneMode: true}});

const getBanner = name => screen.getByRole('button', {name});

describe('the banner', () => {
    it('counts every unsent action offline', async () => {
        await launchWithActions(createOfflineApp(), {}, FAILED_FIELDS);

        expect(getBanner('Offline – 2 reports waiting')).toBeOnTheScreen();
    });

    it('shows that a report is being sent', async () => {
        const app = createTestApp();
        delayResponses(app.server, 'upload_photo', 5_000);

        await launchWithActions(app, {});

        expect(getBanner('Sending 1 report…')).toBeOnTheScreen();
    });

    it('does not say "Offline" while a retry is due online', async () => {
        await launchWithActions(createTestApp({device: {hasServerErrors: true}}), {});

        expect(getBanner('1 report waiting')).toBeOnTheScreen();
    });

    it('counts only the failed actions once one has failed', async () => {
        await launchWithActions(
            createTestApp({device: {hasServerErrors: true}}),
            {},
            FAILED_FIELDS
        );

        expect(getBanner('1 report could not be sent')).toBeOnTheScreen();
    });

    it('names the hourly limit', async () => {
        const app = createTestApp();
        refuseRequests(app.server, 'upload_photo', {status: 429, code: 'limit_reached'});

        await launchWithActions(app, {});

        expect(getBanner('Limit reached – 1 report waiting')).toBeOnTheScreen();
    });

    it("asks for sign-in when an action's owner is signed out", async () => {
        await launchWithActions(createTestApp(), {ownerId: 'signed-out-user'});

        expect(getBanner('Sign in to send 1 report')).toBeOnTheScreen();
    });

    it('opens Activity', async () => {
        await launchWithActions(createOfflineApp(), {});

        await pressControl('Offline – 1 report waiting');

        expect(getRouteName()).toBe('Activity');
    });

    it('disappears once everything is sent', async () => {
        const app = createOfflineApp();
        await launchWithActions(app, {});

        await app.setDevice({isAirplaneMode: false});

        expect(screen.queryByRole('button', {name: /1 report/})).toBeNull();
    });
});

describe('a pending pin', () => {
    it('is drawn for a report, but not for an update', async () => {
        await launchWithActions(createOfflineApp(), {kind: 'create'}, {kind: 'update'});

        expect(listFeatures('pending')).toHaveLength(1);
    });

    it('opens Activity', async () => {
        await launchWithActions(createOfflineApp(), {});

        await pressFirstPin('pending');

        expect(getRouteName()).toBe('Activity');
    });

    it('becomes a reported pin once it is sent', async () => {
        const app = createOfflineApp();
        await launchWithActions(app, {});

        await app.setDevice({isAirplaneMode: false});

        expect(listFeatures('pending')).toEqual([]);
        expect(listPinStatuses()).toEqual(['reported']);
    });
});
