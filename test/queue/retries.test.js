import {
    advanceTime,
    createResponseFault,
    createTestQueue,
    Faults,
    MINUTE_MS,
    SECOND_MS
} from './createTestQueue';

const createPhoneWithFailedAction = async fault => {
    const phone = await createTestQueue();
    phone.chooseFault = () => fault;
    await phone.submitDraft();
    await advanceTime(20 * MINUTE_MS);
    phone.chooseFault = () => null;
    return phone;
};

it('backs off for 5 s, 30 s, 2 min and 10 min', async () => {
    const phone = await createTestQueue();
    const startedAt = Date.now();
    const attemptTimesSeconds = [];
    phone.chooseFault = () => {
        attemptTimesSeconds.push((Date.now() - startedAt) / SECOND_MS);
        return Faults.serverError;
    };
    await phone.submitDraft();

    await advanceTime(60 * MINUTE_MS);

    expect(attemptTimesSeconds).toEqual([0, 5, 35, 155, 755]);
});

it('marks the action failed after 5 server errors', async () => {
    const phone = await createPhoneWithFailedAction(Faults.serverError);

    expect(phone.queue.getActions()).toMatchObject([{state: 'failed', attempts: 5}]);
});

it('sends a failed action on Retry', async () => {
    const phone = await createPhoneWithFailedAction(Faults.serverError);

    await phone.queue.retryAction(phone.queue.getActions()[0].localId);
    await advanceTime();

    expect(phone.getStates()).toEqual(['sent']);
});

it('skips a failed action', async () => {
    const phone = await createPhoneWithFailedAction(Faults.serverError);

    await phone.submitDraft();

    expect(phone.getStates()).toEqual(['failed', 'sent']);
});

it('holds later actions behind one that is backing off', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/photos', Faults.serverError);
    await phone.submitDraft();

    await phone.submitDraft();

    expect(phone.getStates()).toEqual(['pending', 'pending']);
});

it('counts no attempt while offline', async () => {
    const phone = await createTestQueue({isOnline: false});
    await phone.submitDraft();

    await advanceTime(60 * MINUTE_MS);

    expect(phone.queue.getActions()).toMatchObject([{state: 'pending', attempts: 0}]);
});

it('counts no attempt when the phone goes offline during a request', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/photos', Faults.timeout);
    await phone.submitDraft();

    await phone.setDevice({isAirplaneMode: true});
    await advanceTime(2 * MINUTE_MS);

    expect(phone.queue.getActions()).toMatchObject([{state: 'pending', attempts: 0}]);
});

it('retries a request that hangs', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', Faults.timeout);
    await phone.submitDraft();

    await advanceTime(35 * SECOND_MS);

    expect(phone.getStates()).toEqual(['sent']);
});

it('fails at once on a 422, with the reason', async () => {
    const phone = await createTestQueue();
    phone.failNextRequest('/actions', Faults.invalidRequest);

    await phone.submitDraft();

    expect(phone.queue.getActions()).toMatchObject([
        {state: 'failed', lastError: 'invalid_request'}
    ]);
});

it('fails at once when a photo file is missing', async () => {
    const phone = await createTestQueue({isOnline: false});
    await phone.submitDraft();
    phone.files.photos.clear();

    await phone.setDevice({isAirplaneMode: false});

    expect(phone.queue.getActions()).toMatchObject([{state: 'failed', lastError: 'photo_missing'}]);
});

it.each(['serverError', 'rateLimit'])(
    'retries after a %s although the clock is set back by a day',
    async faultName => {
        const phone = await createTestQueue();
        phone.failNextRequest('/actions', Faults[faultName]);
        await phone.submitDraft();

        jest.setSystemTime(Date.now() - 24 * 60 * MINUTE_MS);
        await advanceTime(15 * MINUTE_MS);

        expect(phone.getStates()).toEqual(['sent']);
    }
);

it.each([
    ['-1', SECOND_MS],
    ['86400', 60 * MINUTE_MS]
])('limits a Retry-After of %s to %d ms', async (retryAfter, expectedDelayMs) => {
    const phone = await createTestQueue();
    const fault = createResponseFault(429, 'limit_reached', {'retry-after': retryAfter});
    phone.failNextRequest('/actions', fault);

    await phone.submitDraft();

    expect(phone.queue.getActions()[0].nextAttemptAt).toBe(Date.now() + expectedDelayMs);
});

describe('after 20 minutes on a network without internet', () => {
    it('sends on a reconnect', async () => {
        const phone = await createPhoneWithFailedAction(Faults.networkError);

        await phone.setDevice({isAirplaneMode: false});

        expect(phone.getStates()).toEqual(['sent']);
    });

    it('sends within 10 minutes in the foreground', async () => {
        const phone = await createPhoneWithFailedAction(Faults.networkError);

        await advanceTime(10 * MINUTE_MS);

        expect(phone.getStates()).toEqual(['sent']);
    });

    it('makes no attempt in the background', async () => {
        const phone = await createPhoneWithFailedAction(Faults.networkError);
        phone.simulator.setState({isForeground: false});

        await advanceTime(60 * MINUTE_MS);

        expect(phone.getStates()).toEqual(['failed']);
    });
});

describe('at the hourly limit', () => {
    const createPhoneWith25Reports = async () => {
        const phone = await createTestQueue({isOnline: false});
        const limitEndsAt = Date.now() + 15 * MINUTE_MS;
        phone.chooseFault = ({url, data}) =>
            url === '/actions' &&
            JSON.parse(data).kind === 'create' &&
            phone.server.dumps.length >= 20 &&
            Date.now() < limitEndsAt &&
            Faults.rateLimit;
        for (let index = 0; index < 25; index++) {
            await phone.submitDraft();
        }
        await phone.setDevice({isAirplaneMode: false});
        return phone;
    };

    it('keeps 5 of 25 reports pending, with no attempt counted', async () => {
        const phone = await createPhoneWith25Reports();

        const unsentActions = phone.queue.getActions().filter(action => action.state !== 'sent');

        expect(unsentActions).toMatchObject(Array(5).fill({state: 'pending', attempts: 0}));
    });

    it('sends the remaining reports after Retry-After', async () => {
        const phone = await createPhoneWith25Reports();

        await advanceTime(15 * MINUTE_MS);

        expect(phone.server.dumps).toHaveLength(25);
    });

    it('respects Retry-After on a reconnect', async () => {
        const phone = await createPhoneWith25Reports();
        phone.chooseFault = () => null;

        await phone.setDevice({isAirplaneMode: false});

        expect(phone.server.dumps).toHaveLength(20);
    });

    it('sends an update past the waiting reports', async () => {
        const phone = await createPhoneWith25Reports();

        await phone.submitDumpAction('update', phone.server.dumps[0]);

        expect(phone.server.dumps[0].events).toHaveLength(2);
    });
});
