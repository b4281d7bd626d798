import {memo} from 'react';
import {isDumpRemoved, useDumpQuery} from '../../../api/dumps';
import {useIsScreenActive} from '../../../hooks';
import {getEventKind} from '../../../utils/getEventKind';
import SentEventRow from './SentEventRow';

/** A sent action that only this phone lists. Its photo and its status come from its dump. */
const SentActionRow = ({action}) => {
    const {dumpId, eventId, merged} = action.result;
    const dumpQuery = useDumpQuery(dumpId, {subscribed: useIsScreenActive()});
    const dump = dumpQuery.data;
    const {lat, lng, placeName} = dump ?? action.location;
    const event = {
        kind: getEventKind(action),
        createdAt: action.createdAt,
        merged,
        dumpId,
        lat,
        lng,
        placeName,
        dumpStatus: isDumpRemoved(dumpQuery) ? 'removed' : dump?.status,
        thumbnailUrl: dump?.events.find(({id}) => id === eventId)?.photos[0]?.thumbnailUrl
    };
    return <SentEventRow event={event} />;
};

export default memo(SentActionRow);
