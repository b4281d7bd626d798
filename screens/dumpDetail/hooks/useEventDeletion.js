import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {deleteEvent} from '../../../api/events';
import {invalidateDump} from '../../../api/invalidation';
import {QueryScope} from '../../../api/queryKeys';
import {useRequest, useRuntime} from '../../../hooks';
import {showToast} from '../../../reducers';

const omitEvent = (dump, eventId) =>
    dump && {...dump, events: dump.events.filter(event => event.id !== eventId)};

/** Deletes an event of dump, and leaves the screen if that removes the dump. */
export const useEventDeletion = ({dump, eventId, onSuccess}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const {client, queryClient, queue} = useRuntime();
    const {id: dumpId, lat, lng, events} = dump;
    return useRequest({
        sendRequest: async () => {
            await deleteEvent(client, eventId);
            await queue.removeSentEvent(eventId);

            // The event must disappear even if the refetch is slow or fails.
            queryClient.setQueryData([QueryScope.DUMP, dumpId], cachedDump =>
                omitEvent(cachedDump, eventId)
            );
            invalidateDump(queryClient, {dumpId, position: {lat, lng}});
            dispatch(showToast({title: t('dumpDetail.delete.done')}));
            if (events.every(({id}) => id === eventId) && navigation.isFocused()) {
                navigation.goBack();
            }
        },
        onSuccess
    });
};
