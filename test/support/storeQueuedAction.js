import {writeRecord} from '../../queue/actionRecords';
import {buildQueuedAction} from './buildQueuedAction';

/** Stores an action as an earlier run of the app would have. Call it before app.launch. */
export const storeQueuedAction = async ({services}, fields) => {
    const action = buildQueuedAction(fields);
    for (const {fileName} of action.photos) {
        await services.files.storePhoto('file:///cache/camera.jpg', fileName);
    }
    await writeRecord(services.storage.queue, action);
    return action;
};
