import {PASSWORD, RESET_CODE} from './createDatabase';
import {HttpError, requireUser} from './HttpError';

const BADGES = [
    ['first_report', 'reports', 1],
    ['spotter', 'reports', 10],
    ['watchdog', 'reports', 50],
    ['follow_up', 'updates', 5],
    ['cleaner', 'cleanings', 1],
    ['clean_sweep', 'cleanings', 20],
    ['globetrotter', 'countries', 3]
];
const EVENT_KIND_BY_METRIC = {reports: 'created', updates: 'update', cleanings: 'cleaned'};

const findUser = (database, email) =>
    database.users.find(user => user.email === email.trim().toLowerCase());

const listReceipts = (database, user) =>
    database.receipts.filter(
        receipt => user && receipt.user === user && receipt.dump.events.includes(receipt.event)
    );

export const listBadges = (database, user) =>
    BADGES.map(([code, metric, threshold]) => {
        const receipts = listReceipts(database, user);
        const progress =
            metric === 'countries'
                ? new Set(receipts.map(({dump}) => dump.countryCode)).size
                : receipts.filter(({event}) => event.kind === EVENT_KIND_BY_METRIC[metric]).length;
        const awardedAt = progress >= threshold ? receipts.at(-1).event.createdAt : null;
        return {code, metric, threshold, progress, awardedAt};
    });

/** Handlers by operationId. */
export const accountHandlers = {
    sign_up: ({database, body: {email, displayName, locale}}) => {
        if (findUser(database, email)) {
            throw new HttpError(409, 'email_taken');
        }
        return database.createSession(database.addUser({email, displayName, locale}));
    },
    log_in: ({database, body}) => {
        const user = findUser(database, body.email);
        if (!user || body.password !== PASSWORD) {
            throw new HttpError(401, 'invalid_credentials');
        }
        return database.createSession(user);
    },
    request_reset: () => null,
    confirm_reset: ({database, body}) => {
        const user = findUser(database, body.email);
        if (!user || body.code !== RESET_CODE) {
            throw new HttpError(422, 'invalid_reset_code');
        }
        return database.createSession(user);
    },
    log_in_with_facebook: ({database}) =>
        database.createSession(
            database.addUser({email: null, displayName: 'Facebook user', authProvider: 'facebook'})
        ),
    refresh_token: ({database, user}) => database.createSession(requireUser(user)),
    update_account: ({user, body}) => Object.assign(requireUser(user), body),
    delete_account: ({database, user}) => {
        database.users.splice(database.users.indexOf(requireUser(user)), 1);
        return user;
    },
    list_badges: ({database, user}) => ({items: listBadges(database, user), nextCursor: null}),
    list_activity: ({database, user, paginateItems}) =>
        paginateItems(
            listReceipts(database, requireUser(user))
                .reverse()
                .map(({localId, dump, event, result}) => ({
                    id: event.id,
                    localId,
                    kind: event.kind,
                    merged: result.merged,
                    anonymous: event.authorName === null,
                    createdAt: event.createdAt,
                    dumpId: dump.id,
                    dumpStatus: dump.status,
                    placeName: dump.placeName,
                    lat: dump.lat,
                    lng: dump.lng,
                    thumbnailUrl: event.photos[0]?.thumbnailUrl ?? dump.thumbnailUrl
                }))
        ),
    contact_support: () => null
};
