import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {hideThumbnails, selectHiddenContent} from '../../../reducers';
import {listPhotos, partitionEvents} from '../dumpHistory';

/** Returns the dump's events and photos, newest first, without those hidden on this phone. */
export const useVisibleHistory = dump => {
    const dispatch = useDispatch();
    const hiddenContent = useSelector(selectHiddenContent);
    const {visibleEvents, hiddenEvents} = useMemo(
        () => partitionEvents(dump.events, hiddenContent),
        [dump.events, hiddenContent]
    );
    const photos = useMemo(() => listPhotos(visibleEvents), [visibleEvents]);

    // Lists know a cover photo only by its URL, not by its event or author.
    useEffect(() => {
        dispatch(hideThumbnails(listPhotos(hiddenEvents).map(photo => photo.thumbnailUrl)));
    }, [dispatch, hiddenEvents]);

    return {events: visibleEvents, photos, hiddenCount: hiddenEvents.length};
};
