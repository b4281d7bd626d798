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

/** Stores an unsent report in the name of app.user. Call it before app.launch. */
export const storeOwnReport = app =>
    storeQueuedAction(app, {
        ownerId: app.user.id,
        payload: {size: 'bag', types: ['plastic'], anonymous: false}
    });
