/** The stored format of the queue: one JSON record per action. */

import {array, number, object, string} from 'yup';

const KEY_PREFIX = 'action:';
// A change to the record's shape needs a new version and a migration in parseRecord.
const FORMAT_VERSION = 1;

const recordSchema = object({
    version: number().required().oneOf([FORMAT_VERSION]),
    action: object({
        localId: string().required(),
        sequenceNumber: number().required(),
        kind: string().required().oneOf(['create', 'update', 'clean']),
        state: string().required().oneOf(['pending', 'sending', 'failed', 'sent']),
        payload: object().required(),
        photos: array(object({fileName: string().required()})).required(),
        location: object({lat: number().required(), lng: number().required()}).required(),
        createdAt: string().required()
    }).required()
}).strict();

const parseRecord = text => recordSchema.validateSync(JSON.parse(text)).action;

/** Reads each record separately. An unreadable one stays in storage and affects no other. */
export const readRecords = async storage => {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    const actions = [];
    const unreadableIds = [];
    await Promise.all(
        keys.map(async key => {
            try {
                actions.push(parseRecord(await storage.getItem(key)));
            } catch {
                unreadableIds.push(key.slice(KEY_PREFIX.length));
            }
        })
    );
    actions.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    return {actions, unreadableIds};
};

export const writeRecord = (storage, action) =>
    storage.setItem(KEY_PREFIX + action.localId, JSON.stringify({version: FORMAT_VERSION, action}));

export const deleteRecord = (storage, localId) => storage.removeItem(KEY_PREFIX + localId);
