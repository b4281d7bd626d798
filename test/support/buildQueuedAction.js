import {randomUUID} from 'node:crypto';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';

/** @returns {import('../../queue/types').QueuedAction} A pending, signed-out report by default. */
export const buildQueuedAction = ({placeName = 'Mill Road', ...fields} = {}) => {
    const localId = fields.localId ?? randomUUID();
    const createdAt = new Date().toISOString();
    return {
        localId,
        sequenceNumber: 1,
        kind: 'create',
        ownerId: null,
        payload: {size: 'bag', types: ['plastic'], anonymous: true},
        photos: [{fileName: `${localId}.0.jpg`, takenAt: createdAt, storageKey: null}],
        location: {...DEMO_TOWN_CENTER, placeName},
        state: 'pending',
        attempts: 0,
        lastError: null,
        nextAttemptAt: null,
        createdAt,
        result: null,
        ...fields
    };
};

/** Fields for buildQueuedAction. */
export const FAILED_FIELDS = {state: 'failed', attempts: 5, lastError: 'internal_error'};
