import {
    advanceTime,
    buildDraftPhotos,
    createTestQueue,
    Faults,
    MINUTE_MS,
    SECOND_MS
} from './createTestQueue';

it('uploads every photo before it submits the action', async () => {
    const phone = await createTestQueue();

    await phone.submitDraft({photos: buildDraftPhotos(2)});

    const operationIds = phone.server.listRequests().map(request => request.operationId);
    expect(operationIds).toEqual(['upload_photo', 'upload_photo', 'submit_action']);
});

it('sends offline reports oldest first after a reconnect', async () => {
    const phone = await createTestQueue({isOnline: false});
    const actions = [
        await phone.submitDraft(),
        await phone.submitDraft(),
        await phone.submitDraft()
    ];

    await phone.setDevice({isAirplaneMode: false});

    expect(phone.server.receipts.map(receipt => receipt.localId)).toEqual(
        actions.map(action => action.localId)
    );
});

it('sends the time since Submit as ageSeconds', async () => {
    const phone = await createTestQueue({isOnline: false});
    await phone.submitDraft();
    await advanceTime(90 * MINUTE_MS);

    await phone.setDevice({isAirplaneMode: false});

    expect(phone.server.listRequests('submit_action')[0].body.ageSeconds).toBe(5400);
});

it('stores one event when the first response is lost', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', Faults.lostResponse);
    await phone.submitDraft();

    await advanceTime(5 * SECOND_MS);

    expect(phone.getStates()).toEqual(['sent']);
    expect(phone.server.dumps.flatMap(dump => dump.events)).toHaveLength(1);
});

it('does not upload a photo again on a retry', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', Faults.serverError);
    await phone.submitDraft();

    await phone.restart();

    expect(phone.getStates()).toEqual(['sent']);
    expect(phone.server.listRequests('upload_photo')).toHaveLength(1);
});

it('uploads a photo again when the server has expired it', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', Faults.expiredPhoto);

    await phone.submitDraft();

    expect(phone.getStates()).toEqual(['sent']);
    expect(phone.server.listRequests('upload_photo')).toHaveLength(2);
});

it("keeps the action when a captive portal's page answers 200", async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', Faults.captivePortal);

    await phone.submitDraft();

    expect(phone.getStates()).toEqual(['pending']);
});

it('keeps the action when a 200 has no eventId', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', async config => ({status: 200, data: '{}', config}));

    await phone.submitDraft();

    expect(phone.getStates()).toEqual(['pending']);
});

it('sends a report after the path of the documents directory has changed', async () => {
    const phone = await createTestQueue({isOnline: false});
    await phone.submitDraft();
    phone.files.directory = 'file:///moved';
    await phone.restart();

    await phone.setDevice({isAirplaneMode: false});

    const [upload] = phone.server.listRequests('upload_photo');
    expect(upload.body.get('file')).toMatch(/^file:\/\/\/moved\//);
});

it('does not submit an action that was discarded during its upload', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/photos', async (config, sendRequest) => {
        await phone.queue.discardAction(phone.queue.getActions()[0].localId);
        return sendRequest(config);
    });

    await phone.submitDraft();

    expect(phone.server.dumps).toEqual([]);
});

describe('place name', () => {
    it('comes from the reverse geocoder', async () => {
        const phone = await createTestQueue();
        phone.reverseGeocoder.findPlaceName = async () => 'Mill Road';

        await phone.submitDraft();

        expect(phone.server.dumps[0].placeName).toBe('Mill Road');
    });

    it('is null when the lookup fails', async () => {
        const phone = await createTestQueue();
        phone.reverseGeocoder.findPlaceName = () => Promise.reject(new Error('no backend'));

        await phone.submitDraft();

        expect(phone.server.dumps[0].placeName).toBeNull();
    });

    it('is null when the lookup takes 3 s', async () => {
        const phone = await createTestQueue();
        phone.reverseGeocoder.findPlaceName = () => new Promise(() => {});
        await phone.submitDraft();

        await advanceTime(3 * SECOND_MS);

        expect(phone.server.dumps[0].placeName).toBeNull();
    });
});
