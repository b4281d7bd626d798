import {
    advanceTime,
    buildDraftPhotos,
    createTestQueue,
    delayResponse,
    SECOND_MS
} from './createTestQueue';

const createOfflinePhoneWithUser = async () => {
    const phone = await createTestQueue({isOnline: false});
    const user = phone.server.addUser();
    await phone.setUser(user);
    return {phone, user};
};

it('sends a signed-out report without a token after a sign-in', async () => {
    const phone = await createTestQueue({isOnline: false});
    await phone.submitDraft();
    await phone.setUser(phone.server.addUser());

    await phone.setDevice({isAirplaneMode: false});

    expect(phone.server.listRequests().map(request => request.token)).toEqual([null, null]);
});

it("holds one account's report while it sends another account's", async () => {
    const {phone} = await createOfflinePhoneWithUser();
    await phone.submitDraft();
    await phone.setUser(phone.server.addUser({email: 'peter@example.org'}));
    await phone.submitDraft();

    await phone.setDevice({isAirplaneMode: false});

    expect(phone.getStates()).toEqual(['pending', 'sent']);
});

it('keeps both actions after a 401, with no attempt counted', async () => {
    const {phone} = await createOfflinePhoneWithUser();
    await phone.submitDraft();
    await phone.submitDraft();
    phone.server.usersByToken.clear();

    await phone.setDevice({isAirplaneMode: false});

    expect(phone.queue.getActions()).toMatchObject(Array(2).fill({state: 'pending', attempts: 0}));
});

it("sends a deleted account's report anonymously", async () => {
    const {phone, user} = await createOfflinePhoneWithUser();
    await phone.submitDraft();

    await phone.queue.removeOwner(user.id);
    await phone.setDevice({isAirplaneMode: false});

    expect(phone.server.listRequests('submit_action')).toMatchObject([
        {token: null, body: {anonymous: true}}
    ]);
});

it("drops a deleted account's cleaning", async () => {
    const {phone, user} = await createOfflinePhoneWithUser();
    await phone.submitDumpAction('clean', phone.server.addDump());

    await phone.queue.removeOwner(user.id);
    await advanceTime();

    expect(phone.queue.getActions()).toEqual([]);
});

it("sends a deleted account's report although its cleaning cannot be deleted", async () => {
    const {phone, user} = await createOfflinePhoneWithUser();
    await phone.submitDumpAction('clean', phone.server.addDump());
    await phone.submitDraft();
    phone.storage.removeItem = () => Promise.reject(new Error('SQLITE_IOERR'));

    await phone.queue.removeOwner(user.id);
    await phone.setUser(null);
    await phone.setDevice({isAirplaneMode: false});

    expect(phone.getStates()).toEqual(['pending', 'sent']);
});

describe('during an upload', () => {
    const submitWithInterruption = async interruptUpload => {
        const phone = await createTestQueue();
        const user = phone.server.addUser();
        await phone.setUser(user);
        phone.failNextRequest('/photos', delayResponse);
        await phone.submitDraft({photos: buildDraftPhotos(2)});
        await interruptUpload({phone, user});
        await advanceTime(SECOND_MS);
        return phone;
    };

    it('a sign-out stops the use of the token', async () => {
        const {server} = await submitWithInterruption(({phone}) => phone.setUser(null));

        expect(server.listRequests()).toHaveLength(1);
    });

    it('a sign-out returns the report to pending', async () => {
        const {getStates} = await submitWithInterruption(({phone}) => phone.setUser(null));

        expect(getStates()).toEqual(['pending']);
    });

    it("the account's deletion makes the report anonymous", async () => {
        const {server} = await submitWithInterruption(async ({phone, user}) => {
            await phone.queue.removeOwner(user.id);
            await phone.setUser(null);
        });

        expect(server.listRequests('submit_action')).toMatchObject([
            {token: null, body: {anonymous: true}}
        ]);
    });
});
