import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '../../../hooks';
import {showToast} from '../../../reducers';
import {formatCoordinates} from '../../../utils/geography';

/** Returns a function that opens the system share sheet, unless it is already open. */
export const useShareDump = dump => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {config, share} = useServices();
    const {mutate, isPending} = useMutation({
        mutationFn: message => share.shareText(message),
        onError: () => dispatch(showToast({tone: 'error', title: t('dumpDetail.share.failed')}))
    });

    return () => {
        if (!isPending) {
            const coordinates = formatCoordinates(dump);
            const url = `${config.apiUrl}/share/${dump.id}`;
            mutate(t(`dumpDetail.share.message.${dump.status}`, {coordinates, url}));
        }
    };
};
