import {v4 as generateUuid} from 'uuid';
import {createEmitter} from '../utils/createEmitter';
import {createSerializer} from '../utils/createSerializer';
import {deleteRecord, readRecords, writeRecord} from './actionRecords';
import {deleteOrphanedPhotos, deletePhotos, describePhotos} from './photoFiles';

export const isUnsent = action => action.state !== 'sent';

// An attempt that was interrupted is repeated, and no delay outlasts a launch.
const resumeAction = action => ({
    ...action,
    state: action.state === 'sending' ? 'pending' : action.state,
    nextAttemptAt: null
});

/** Loads the observable list of actions, which it keeps in step with storage and the files. */
export const loadActionStore = async ({storage, files}) => {
    const records = await readRecords(storage);
    const unsentIds = records.actions.filter(isUnsent).map(action => action.localId);
    await deleteOrphanedPhotos(files, [...unsentIds, ...records.unreadableIds]);

    const changes = createEmitter();
    let actions = records.actions.map(resumeAction);
    // Storage does not guarantee the order of concurrent writes to one key.
    const serializeCalls = createSerializer();

    const setActions = nextActions => {
        actions = nextActions;
        changes.emit();
    };
    const findAction = localId => actions.find(action => action.localId === localId);
    const omitAction = localId => actions.filter(action => action.localId !== localId);

    /** Resolves once the photos and the record are stored. On failure it stores nothing. */
    const addAction = async draft => {
        const localId = generateUuid();
        const action = {
            ...draft,
            localId,
            sequenceNumber: Math.max(0, ...actions.map(other => other.sequenceNumber)) + 1,
            photos: describePhotos(localId, draft.photos),
            state: 'pending',
            attempts: 0,
            lastError: null,
            nextAttemptAt: null,
            createdAt: new Date().toISOString(),
            result: null
        };
        try {
            for (const [index, {fileName}] of action.photos.entries()) {
                await files.storePhoto(draft.photos[index].uri, fileName);
            }
            await writeRecord(storage, action);
        } catch (error) {
            await deletePhotos(files, action.photos);
            throw error;
        }
        setActions([...actions, action]);
        return action;
    };

    const updateAction = async (localId, fields) => {
        const action = findAction(localId);
        if (!action || !isUnsent(action)) {
            return;
        }
        const updatedAction = {...action, ...fields};
        setActions(actions.map(other => (other === action ? updatedAction : other)));
        // After a failed write the older record is still valid; sending it again is idempotent.
        await writeRecord(storage, updatedAction).catch(() => {});
    };

    /** Records the server's acknowledgement, also of an action that was discarded in flight. */
    const completeAction = async (action, result) => {
        const sentAction = {...action, state: 'sent', lastError: null, result};
        setActions([...omitAction(action.localId), sentAction]);
        try {
            // The server keeps an account's history; only the phone has the signed-out one.
            await (action.ownerId
                ? deleteRecord(storage, action.localId)
                : writeRecord(storage, sentAction));
        } catch {
            // The unsent record remains and is sent again at the next launch, with its photos.
            return;
        }
        await deletePhotos(files, action.photos);
    };

    const removeAction = async localId => {
        const action = findAction(localId);
        if (action) {
            await deleteRecord(storage, localId);
            setActions(omitAction(localId));
            await deletePhotos(files, action.photos);
        }
    };

    return {
        getActions: () => actions,
        findAction,
        subscribe: changes.subscribe,
        /** Leaves storage as it is. Later updates find no action, and so write nothing. */
        unloadActions: () => {
            actions = [];
        },
        addAction: serializeCalls(addAction),
        updateAction: serializeCalls(updateAction),
        completeAction: serializeCalls(completeAction),
        removeAction: serializeCalls(removeAction)
    };
};
