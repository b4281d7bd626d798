import fc from 'fast-check';
import {
    advanceTime,
    buildDraftPhotos,
    createTestQueue,
    Faults,
    MINUTE_MS,
    SECOND_MS
} from './createTestQueue';

const SEED = 20270108;
const SCHEDULE_COUNT = 1000;
const TEST_TIMEOUT_MS = 5 * MINUTE_MS;

const STEPS = {
    submitReport: async ({phone, savedNotes, stepIndex}) => {
        const note = `report ${stepIndex}`;
        await phone
            .submitDraft({
                payload: {anonymous: false, size: 'bag', types: ['plastic'], note},
                photos: buildDraftPhotos(2)
            })
            .then(
                () => savedNotes.push(note),
                error => expect(error.message).toBe('injected write failure')
            );
    },
    goOffline: ({phone}) => phone.setDevice({isAirplaneMode: true}),
    goOnline: ({phone}) => phone.setDevice({isAirplaneMode: false}),
    signIn: ({phone, user}) => phone.setUser(user),
    signOut: ({phone}) => phone.setUser(null),
    restartApp: ({phone}) => phone.restart(),
    waitSeconds: () => advanceTime(6 * SECOND_MS),
    waitMinutes: () => advanceTime(11 * MINUTE_MS)
};

const generateList = arbitrary => fc.array(arbitrary, {maxLength: 30, size: 'max'});

// The nth request or write of a run takes the nth entry of its list; later ones succeed.
const scheduleArbitrary = fc.record({
    stepNames: generateList(fc.constantFrom('submitReport', 'submitReport', ...Object.keys(STEPS))),
    requestFaultNames: generateList(fc.option(fc.constantFrom(...Object.keys(Faults)), {freq: 2})),
    writeFailures: generateList(fc.constantFrom(false, false, false, true))
});

const injectWriteFailures = (phone, writeFailures) => {
    const writeMethods = [
        [phone.storage, 'setItem'],
        [phone.storage, 'removeItem'],
        [phone.files, 'storePhoto'],
        [phone.files, 'deletePhoto']
    ];
    for (const [service, name] of writeMethods) {
        const method = service[name];
        service[name] = (...args) =>
            writeFailures.shift()
                ? Promise.reject(new Error('injected write failure'))
                : method(...args);
    }
};

/** Runs the schedule, then ends every fault and lets the queue run without a tap. */
const runSchedule = async schedule => {
    const phone = await createTestQueue();
    const user = phone.server.addUser();
    const savedNotes = [];
    const requestFaultNames = [...schedule.requestFaultNames];
    const writeFailures = [...schedule.writeFailures];
    phone.chooseFault = () => Faults[requestFaultNames.shift()];
    injectWriteFailures(phone, writeFailures);

    for (const [stepIndex, name] of schedule.stepNames.entries()) {
        await STEPS[name]({phone, user, savedNotes, stepIndex});
    }

    requestFaultNames.length = 0;
    writeFailures.length = 0;
    await phone.restart();
    await phone.setUser(user);
    await phone.setDevice({isAirplaneMode: false});
    return {phone, savedNotes};
};

it(
    'stores each saved report once or keeps it for Retry, and leaves no other photo file',
    async () => {
        const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
            const {phone, savedNotes} = await runSchedule(schedule);
            const listEvents = () => phone.server.dumps.flatMap(dump => dump.events);
            const failedActions = phone.queue.getActions().filter(({state}) => state === 'failed');
            const retainedFileNames = failedActions.flatMap(({photos}) =>
                photos.map(photo => photo.fileName)
            );
            expect((await phone.files.listPhotos()).sort()).toEqual(retainedFileNames.sort());

            await Promise.all(failedActions.map(({localId}) => phone.queue.retryAction(localId)));
            await advanceTime();

            expect(
                listEvents()
                    .map(event => event.note)
                    .sort()
            ).toEqual(savedNotes.sort());
            expect(listEvents().filter(event => event.photos.length !== 2)).toEqual([]);
            expect(await phone.files.listPhotos()).toEqual([]);
        });

        await fc.assert(property, {seed: SEED, numRuns: SCHEDULE_COUNT});
    },
    TEST_TIMEOUT_MS
);
