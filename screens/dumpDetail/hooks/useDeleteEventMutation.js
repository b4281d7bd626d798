import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {deleteEvent} from '../../../api/events';
import {invalidateDump} from '../../../api/invalidation';
import {QueryScope} from '../../../api/queryKeys';
import {useRuntime} from '../../../hooks';
import {showToast} from '../../../reducers';

const omitEvent = (dump, eventId) =>
    dump && {...dump, events: dump.events.filter(event => event.id !== eventId)};

/** Deletes an event by its id, and leaves the screen if that removes the dump. */
export const useDeleteEventMutation = ({id: dumpId, lat, lng, events}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const {client, queryClient, queue} = useRuntime();
    return useMutation({
        mutationFn: async eventId => {
            await deleteEvent(client, eventId);
            await queue.removeSentEvent(eventId);
        },
        onSuccess: (result, eventId) => {
            // The event must disappear even if the refetch is slow or fails.
            queryClient.setQueryData([QueryScope.DUMP, dumpId], dump => omitEvent(dump, eventId));
            invalidateDump(queryClient, {dumpId, position: {lat, lng}});
            dispatch(showToast({title: t('dumpDetail.delete.done')}));
            if (events.every(({id}) => id === eventId) && navigation.isFocused()) {
                navigation.goBack();
            }
        }
    });
};
