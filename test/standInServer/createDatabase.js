import {randomUUID} from 'node:crypto';
import {DEMO_TOWN_CENTER} from '../../dev/fakes/createSimulator';

export const PASSWORD = 'correct horse';
export const RESET_CODE = '123456';

const getTimestamp = () => new Date().toISOString();

export const buildPhoto = (storageKey = randomUUID()) => ({
    url: `/photos/${storageKey}`,
    thumbnailUrl: `/photos/${storageKey}/thumbnail`,
    width: 1600,
    height: 1200
});

/** The stand-in's in-memory rows, in the shapes that the API returns. */
export const createDatabase = () => {
    const dumps = [];
    const users = [];
    const usersByToken = new Map();

    const addEvent = (dump, fields) => {
        const event = {
            id: randomUUID(),
            kind: 'update',
            createdAt: getTimestamp(),
            note: null,
            authorName: null,
            authorKey: null,
            canDelete: false,
            photos: [buildPhoto()],
            ...fields
        };
        dump.events.push(event);
        dump.status = event.kind === 'cleaned' ? 'cleaned' : 'reported';
        dump.cleanedAt = event.kind === 'cleaned' ? event.createdAt : null;
        dump.lastEventAt = event.createdAt;
        dump.thumbnailUrl = event.photos[0]?.thumbnailUrl ?? dump.thumbnailUrl;
        return event;
    };

    const addDump = (fields, eventFields) => {
        const dump = {
            id: randomUUID(),
            ...DEMO_TOWN_CENTER,
            accuracyM: 8,
            placeName: 'Willow Lane',
            countryCode: 'SK',
            size: 'bag',
            types: ['plastic'],
            note: null,
            anonymous: true,
            createdAt: getTimestamp(),
            updatedAt: getTimestamp(),
            thumbnailUrl: null,
            events: [],
            ...fields
        };
        dumps.push(dump);
        addEvent(dump, {
            kind: 'created',
            createdAt: dump.createdAt,
            note: dump.note,
            ...eventFields
        });
        if (fields?.status === 'cleaned') {
            addEvent(dump, {kind: 'cleaned'});
        }
        return dump;
    };

    const addUser = fields => {
        const user = {
            id: randomUUID(),
            email: 'jana@example.org',
            displayName: 'Jana',
            authProvider: 'email',
            locale: 'en',
            createdAt: getTimestamp(),
            ...fields
        };
        users.push(user);
        return user;
    };

    const createSession = user => {
        const token = randomUUID();
        usersByToken.set(token, user);
        return {token, user};
    };

    // A receipt is {localId, user, dump, event, result}, one per accepted action.
    return {dumps, users, usersByToken, receipts: [], addDump, addEvent, addUser, createSession};
};
