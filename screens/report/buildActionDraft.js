const describeNewDump = ({pin, size, types, dismissedDumpIds}) => ({
    fields: {size, types, accuracyM: pin.accuracyM, dismissedDumpIds},
    location: {lat: pin.lat, lng: pin.lng, placeName: null}
});

const describeExistingDump = ({id, lat, lng, placeName}) => ({
    fields: {dumpId: id},
    location: {lat, lng, placeName}
});

/** @returns {import('../../queue/types').ActionDraft} */
export const buildActionDraft = ({kind, dump, values, user}) => {
    const {fields, location} =
        kind === 'create' ? describeNewDump(values) : describeExistingDump(dump);
    return {
        kind,
        ownerId: user?.id ?? null,
        payload: {
            ...fields,
            note: values.note.trim() || null,
            anonymous: !user || values.anonymous
        },
        location,
        photos: values.photos.map(({uri, takenAt}) => ({uri, takenAt}))
    };
};
