/** The photo files of queued actions, named <localId>.<index>.jpg. */

const getLocalId = fileName => fileName.split('.')[0];

/** Never rejects: deleteOrphanedPhotos removes at the next launch whatever is left. */
export const deletePhotos = (files, photos) =>
    Promise.allSettled(photos.map(photo => files.deletePhoto(photo.fileName)));

export const describePhotos = (localId, draftPhotos) =>
    draftPhotos.map(({takenAt}, index) => ({
        fileName: `${localId}.${index}.jpg`,
        takenAt,
        storageKey: null
    }));

/** Never rejects, so that a full disk cannot prevent the launch. */
export const deleteOrphanedPhotos = async (files, retainedLocalIds) => {
    const fileNames = await files.listPhotos().catch(() => []);
    await Promise.allSettled(
        fileNames
            .filter(fileName => !retainedLocalIds.includes(getLocalId(fileName)))
            .map(fileName => files.deletePhoto(fileName))
    );
};
