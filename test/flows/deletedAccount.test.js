import {advanceTime, createTestApp, getRouteName} from '../support/createTestApp';
import {HttpError} from '../standInServer/HttpError';
import {storeOwnReport} from '../support/storeQueuedAction';

describe('at a launch after the account was deleted on another device', () => {
    const launchWithQueuedReport = async () => {
        const app = createTestApp({isSignedIn: true});
        await storeOwnReport(app);
        app.server.usersByToken.get = () => {
            throw new HttpError(401, 'account_deleted');
        };
        await app.launch();
        return app;
    };

    it('sends the queued report anonymously', async () => {
        const app = await launchWithQueuedReport();

        await advanceTime(5_000);

        expect(app.server.receipts).toMatchObject([{user: null, event: {authorName: null}}]);
    });

    it('signs out without opening Sign-in', async () => {
        const app = await launchWithQueuedReport();

        expect(await app.services.keychain.readSecret()).toBeNull();
        expect(getRouteName()).toBe('Map');
    });
});
