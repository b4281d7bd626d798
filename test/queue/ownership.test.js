import {advanceTime, createTestQueue} from './createTestQueue';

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
