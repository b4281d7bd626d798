import {QueryScope} from '../../api/queryKeys';
import {addNewBadges, selectNewBadgeCode} from '../../reducers';
import {buildDraftPhotos} from '../queue/createTestQueue';
import {buildQueuedAction} from '../support/buildQueuedAction';
import {createTestRuntime, delayCalls, rejectCall} from './createTestRuntime';

describe('a sign-out during a keychain write', () => {
    const signOutDuringWrite = async () => {
        const {services, launchSignedIn} = createTestRuntime();
        const {session, user} = await launchSignedIn();
        delayCalls(services.keychain, 'writeSecret', 100);
        session.saveUser({...user, displayName: 'Janka'});
        session.signOut();
        await jest.advanceTimersByTimeAsync(100);
        return {services, session};
    };

    it('is not undone', async () => {
        const {session} = await signOutDuringWrite();

        expect(session.getUserId()).toBeNull();
    });

    it('leaves the keychain empty', async () => {
        const {services} = await signOutDuringWrite();

        expect(await services.keychain.readSecret()).toBeNull();
    });
});

describe('with a keychain that cannot be cleared', () => {
    const launchWithFailingKeychain = async () => {
        const phone = createTestRuntime();
        const runtime = await phone.launchSignedIn();
        phone.services.keychain.clearSecret = rejectCall;
        return {...phone, ...runtime};
    };

    it('stays signed out at the next launch', async () => {
        const {session, launchRuntime} = await launchWithFailingKeychain();
        await session.signOut();

        const nextRuntime = await launchRuntime();

        expect(nextRuntime.session.getUserId()).toBeNull();
    });

    it('restores a later sign-in at the next launch', async () => {
        const {server, session, user, launchRuntime} = await launchWithFailingKeychain();
        await session.signOut();
        await session.saveSession(server.createSession(user));

        const nextRuntime = await launchRuntime();

        expect(nextRuntime.session.getUserId()).toBe(user.id);
    });

    it('starts signed out after a reinstall', async () => {
        const {services, launchRuntime} = await launchWithFailingKeychain();
        services.storage.settings.items.clear();

        const nextRuntime = await launchRuntime();

        expect(nextRuntime.session.getUserId()).toBeNull();
    });

    it('reports a refused token as a 401', async () => {
        const {client, server} = await launchWithFailingKeychain();
        server.usersByToken.clear();

        await expect(client.get('/badges')).rejects.toMatchObject({status: 401});
    });
});

it('signs in although the keychain cannot be written', async () => {
    const {services, launchSignedIn} = createTestRuntime();
    services.keychain.writeSecret = rejectCall;

    const {session, user} = await launchSignedIn();

    expect(session.getUserId()).toBe(user.id);
});

describe("a launch that is signed out but finds an account's cache", () => {
    const restoreQuery = async queryKey => {
        const {services, launchRuntime, launchSignedIn} = createTestRuntime();
        const {queryClient} = await launchSignedIn();
        queryClient.setQueryData(queryKey, 'cached');
        await jest.advanceTimersByTimeAsync(5_000);
        services.keychain.readSecret = rejectCall;
        const nextRuntime = await launchRuntime();
        return nextRuntime.queryClient.getQueryData(queryKey);
    };

    it.each([QueryScope.ACCOUNT, QueryScope.DUMP])('omits its %s queries', async scope => {
        expect(await restoreQuery([scope, 'a'])).toBeUndefined();
    });

    it('restores its tiles', async () => {
        expect(await restoreQuery([QueryScope.TILE, 'a'])).toBe('cached');
    });
});

describe("an account's new badge", () => {
    it('is not shown if its report is acknowledged after the sign-out', async () => {
        const {server, launchSignedIn} = createTestRuntime();
        const {queue, session, store, user} = await launchSignedIn();
        delayCalls(server.handlers, 'submit_action', 100);
        await queue.enqueueAction(
            buildQueuedAction({ownerId: user.id, photos: buildDraftPhotos(1)})
        );
        await jest.advanceTimersByTimeAsync(50);

        await session.signOut();
        await jest.advanceTimersByTimeAsync(50);

        expect(server.receipts[0].result.awardedBadges).toEqual(['first_report']);
        expect(selectNewBadgeCode(store.getState())).toBeNull();
    });

    it('is dismissed by the sign-out', async () => {
        const {session, store} = await createTestRuntime().launchSignedIn();
        store.dispatch(addNewBadges(['first_report']));

        await session.signOut();

        expect(selectNewBadgeCode(store.getState())).toBeNull();
    });
});
