/** Derives what Dump Detail shows from a dump's events. */

/** Splits events, which are oldest first, by the moderation slice. Both results are newest first. */
export const partitionEvents = (events, {hiddenEventIds, hiddenAuthorKeys}) => {
    const isHidden = event =>
        hiddenEventIds.includes(event.id) || hiddenAuthorKeys.includes(event.authorKey);
    return {
        visibleEvents: events.filter(event => !isHidden(event)).reverse(),
        hiddenEvents: events.filter(isHidden).reverse()
    };
};

/** Lists the photos of events, each with the fields of its event that the viewer's caption needs. */
export const listPhotos = events =>
    events.flatMap(({photos, kind, createdAt, authorName}) =>
        photos.map(photo => ({...photo, kind, createdAt, authorName}))
    );

/**
 * Pairs the last photo of the waste with a photo of a later cleaning, so that a cleaning from
 * before a reopening is never shown as the result.
 *
 * @param {import('../../api/schema').PublicEvent[]} events Newest first.
 * @returns {?{before: object, after: object}} Two events that have photos.
 */
export const findBeforeAndAfter = events => {
    const eventsWithPhotos = events.filter(event => event.photos.length > 0);
    const [after] = eventsWithPhotos;
    const before = eventsWithPhotos.find(event => event.kind !== 'cleaned');
    return before && after.kind === 'cleaned' ? {before, after} : null;
};
