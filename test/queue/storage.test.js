import {
    advanceTime,
    buildDraftPhotos,
    createTestQueue,
    delayResponse,
    Faults,
    SECOND_MS
} from './createTestQueue';

// Phones hold records in this format, so every later version of the app must read it.
const VERSION_1_RECORD = {
    version: 1,
    action: {
        localId: '7b0c8f0e-4d53-4c0b-9d5e-2f6f3a1c9e11',
        sequenceNumber: 1,
        kind: 'create',
        ownerId: null,
        payload: {anonymous: true, size: 'car', types: ['metal'], note: 'By the gate'},
        location: {lat: 48.1421, lng: 17.1004, placeName: null},
        photos: [
            {
                fileName: '7b0c8f0e-4d53-4c0b-9d5e-2f6f3a1c9e11.0.jpg',
                takenAt: '2027-01-08T09:00:00.000Z',
                storageKey: null
            }
        ],
        state: 'pending',
        attempts: 0,
        lastError: null,
        nextAttemptAt: null,
        createdAt: '2027-01-08T09:01:00.000Z',
        result: null
    }
};

const rejectWrite = () => Promise.reject(new Error('SQLITE_FULL'));

it('sends a record of format version 1', async () => {
    const phone = await createTestQueue();
    const {localId, photos} = VERSION_1_RECORD.action;
    await phone.storage.setItem(`action:${localId}`, JSON.stringify(VERSION_1_RECORD));
    await phone.files.storePhoto('file:///cache/0.jpg', photos[0].fileName);

    await phone.restart();

    expect(phone.server.dumps).toMatchObject([{lat: 48.1421, size: 'car', note: 'By the gate'}]);
});

it('sends an action again after the app is killed while sending', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', Faults.timeout);
    await phone.submitDraft();

    await phone.restart();

    expect(phone.getStates()).toEqual(['sent']);
});

it('stores nothing when the record cannot be written', async () => {
    const phone = await createTestQueue();
    phone.storage.setItem = rejectWrite;

    await expect(phone.submitDraft({photos: buildDraftPhotos(3)})).rejects.toThrow('SQLITE_FULL');

    expect(phone.queue.getActions()).toEqual([]);
    expect(await phone.files.listPhotos()).toEqual([]);
});

it('sends a stored action although storage has become full', async () => {
    const phone = await createTestQueue({isOnline: false});
    await phone.submitDraft();
    phone.storage.setItem = rejectWrite;

    await phone.setDevice({isAirplaneMode: false});

    expect(phone.server.dumps).toHaveLength(1);
});

it('deletes the photo files after the acknowledgement', async () => {
    const phone = await createTestQueue();

    await phone.submitDraft();

    expect(await phone.files.listPhotos()).toEqual([]);
});

it('deletes the record and the photo files on Discard', async () => {
    const phone = await createTestQueue({isOnline: false});
    const {localId} = await phone.submitDraft();

    await phone.queue.discardAction(localId);

    expect(await phone.storage.getAllKeys()).toEqual([]);
    expect(await phone.files.listPhotos()).toEqual([]);
});

it('deletes a photo file without a record at launch', async () => {
    const phone = await createTestQueue();
    await phone.files.storePhoto('file:///cache/0.jpg', 'orphan.0.jpg');

    await phone.restart();

    expect(await phone.files.listPhotos()).toEqual([]);
});

it('keeps the history of a signed-out report across a restart', async () => {
    const phone = await createTestQueue();
    await phone.submitDraft();

    await phone.restart();

    expect(phone.getStates()).toEqual(['sent']);
});

it("keeps no record of an account's sent report", async () => {
    const phone = await createTestQueue();
    await phone.setUser(phone.server.addUser());

    await phone.submitDraft();

    expect(await phone.storage.getAllKeys()).toEqual([]);
});

describe('an upload that outlasts its stopped queue', () => {
    it('does not submit a report that the next queue has discarded', async () => {
        const phone = await createTestQueue();
        phone.failNextRequest('/photos', delayResponse);
        const {localId} = await phone.submitDraft();
        phone.simulator.setState({isAirplaneMode: true});
        await phone.remount();

        await phone.queue.discardAction(localId);
        await phone.setDevice({isAirplaneMode: false});
        await advanceTime(SECOND_MS);

        expect(phone.server.dumps).toEqual([]);
    });

    it('does not overwrite the record that the next queue has sent', async () => {
        const phone = await createTestQueue();
        phone.failNextRequest('/photos', Faults.timeout);
        await phone.submitDraft();
        await phone.remount();

        await advanceTime(120 * SECOND_MS);
        await phone.restart();

        expect(phone.getStates()).toEqual(['sent']);
    });
});

describe.each([
    ['truncated JSON', '{"version":1,"act'],
    ['a missing field', '{"version":1,"action":{"localId":"x"}}'],
    ['an unknown version', JSON.stringify({...VERSION_1_RECORD, version: 2})]
])('a record with %s', (_, text) => {
    const restartWithUnreadableRecord = async () => {
        const phone = await createTestQueue({isOnline: false});
        const unreadableAction = await phone.submitDraft();
        await phone.submitDraft();
        await phone.storage.setItem(`action:${unreadableAction.localId}`, text);
        await phone.restart();
        await phone.setDevice({isAirplaneMode: false});
        return {phone, unreadableAction};
    };

    it('does not stop the other records', async () => {
        const {phone} = await restartWithUnreadableRecord();

        expect(phone.getStates()).toEqual(['sent']);
    });

    it('keeps its photo file', async () => {
        const {phone, unreadableAction} = await restartWithUnreadableRecord();

        expect(await phone.files.listPhotos()).toEqual([unreadableAction.photos[0].fileName]);
    });
});
