import {randomUUID} from 'node:crypto';
import {listBadges} from './accountHandlers';
import {buildPhoto} from './createDatabase';
import {listDuplicates, requireDump} from './dumpHandlers';
import {HttpError, requireUser} from './HttpError';

const listAwardedCodes = (database, user) =>
    listBadges(database, user)
        .filter(badge => badge.awardedAt)
        .map(badge => badge.code);

const findTargetId = (database, action) =>
    action.dumpId ??
    listDuplicates(database, action).find(({id}) => !action.dismissedDumpIds?.includes(id))?.id;

const storeEvent = (database, user, action) => {
    const {lat, lng, size, types, placeName = null, note = null, ageSeconds = 0} = action;
    const createdAt = new Date(Date.now() - ageSeconds * 1000).toISOString();
    const eventFields = {
        note,
        createdAt,
        authorName: user && !action.anonymous ? user.displayName : null,
        canDelete: true,
        photos: action.photos.map(photo => buildPhoto(photo.storageKey))
    };
    const targetId = findTargetId(database, action);
    if (!targetId) {
        return database.addDump({lat, lng, size, types, placeName, note, createdAt}, eventFields);
    }
    const dump = requireDump(database, targetId);
    database.addEvent(dump, {...eventFields, kind: action.kind === 'clean' ? 'cleaned' : 'update'});
    return dump;
};

export const acceptAction = ({database, user, body: action}) => {
    const receipt = database.receipts.find(({localId}) => localId === action.localId);
    if (receipt) {
        return receipt.result;
    }
    if (action.kind === 'clean') {
        requireUser(user);
    }
    const earlierCodes = listAwardedCodes(database, user);
    const dump = storeEvent(database, user, action);
    const event = dump.events.at(-1);
    const merged = action.kind === 'create' && event.kind === 'update';
    const result = {dumpId: dump.id, eventId: event.id, merged};
    database.receipts.push({localId: action.localId, user, dump, event, result});
    result.awardedBadges = listAwardedCodes(database, user).filter(
        code => !earlierCodes.includes(code)
    );
    return result;
};

/** Handlers by operationId. */
export const eventHandlers = {
    upload_photo: () => ({storageKey: randomUUID(), width: 1600, height: 1200}),
    submit_action: acceptAction,
    delete_event: ({database, pathParameters: [eventId]}) => {
        const dump = database.dumps.find(({events}) => events.some(({id}) => id === eventId));
        if (!dump) {
            throw new HttpError(404, 'event_not_found');
        }
        for (const event of dump.events.splice(0).filter(({id}) => id !== eventId)) {
            database.addEvent(dump, event);
        }
        if (dump.events.length === 0) {
            database.dumps.splice(database.dumps.indexOf(dump), 1);
        }
    },
    flag_event: () => null
};
