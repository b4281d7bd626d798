import {writeRecord} from '../../../queue/actionRecords';
import {buildQueuedAction} from '../../support/buildQueuedAction';

/**
 * Stores actions in the launched preview, and reloads it so that the queue reads them.
 *
 * @param {object[]} fieldsList Fields for buildQueuedAction, each with the name of a picture.
 */
export const seedQueue = async (page, fieldsList) => {
    const storage = {
        setItem: (...entry) =>
            page.evaluate(args => window.preview.services.storage.queue.setItem(...args), entry)
    };
    for (const [index, {picture, ...fields}] of fieldsList.entries()) {
        const action = buildQueuedAction({sequenceNumber: index + 1, ...fields});
        await page.evaluate(
            args => window.preview.services.files.storePhoto(...args),
            [`/pictures/${picture}.jpg`, action.photos[0].fileName]
        );
        await writeRecord(storage, action);
    }
    await page.reload();
};
