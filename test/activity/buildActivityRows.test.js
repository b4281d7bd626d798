import {buildActivityRows} from '../../screens/activity/buildActivityRows';
import {buildQueuedAction, FAILED_FIELDS} from '../support/buildQueuedAction';

const buildTimestamp = (day, hour) => new Date(2027, 0, day, hour).toISOString();

const listRowTypes = sources =>
    buildActivityRows({
        actions: [],
        accountEvents: [],
        hasNextPage: false,
        userId: 'jana',
        ...sources
    }).map(row => row.type);

it.each(['jana', null])('omits the sent action of another account when userId is %s', userId => {
    const actions = [buildQueuedAction({state: 'sent', ownerId: 'igor'})];

    expect(listRowTypes({actions, userId})).toEqual([]);
});

it('keeps the signed-out reports of this phone after a sign-in', () => {
    const actions = [buildQueuedAction({state: 'sent', ownerId: null})];

    expect(listRowTypes({actions})).toEqual(['day', 'sentAction']);
});

it('lists a sent action of the account until the history has it', () => {
    const actions = [buildQueuedAction({state: 'sent', ownerId: 'jana'})];

    expect(listRowTypes({actions})).toEqual(['day', 'sentAction']);
});

it('prefers the unsent action to its event after a lost response', () => {
    const action = buildQueuedAction({ownerId: 'jana', ...FAILED_FIELDS});
    const accountEvents = [{localId: action.localId, createdAt: action.createdAt}];

    expect(listRowTypes({actions: [action], accountEvents})).toEqual(['day', 'unsentAction']);
});

it('holds back a sent action that is older than the loaded pages', () => {
    const actions = [buildQueuedAction({state: 'sent', createdAt: buildTimestamp(1, 12)})];
    const accountEvents = [{localId: 'newer', createdAt: buildTimestamp(5, 12)}];

    expect(listRowTypes({actions, accountEvents, hasNextPage: true})).toEqual([
        'day',
        'accountEvent'
    ]);
});

it('starts a new day at local midnight', () => {
    const accountEvents = [
        {localId: 'after', createdAt: buildTimestamp(6, 0)},
        {localId: 'before', createdAt: buildTimestamp(5, 23)}
    ];

    expect(listRowTypes({accountEvents})).toEqual(['day', 'accountEvent', 'day', 'accountEvent']);
});
