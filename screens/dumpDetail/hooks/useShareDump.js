import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useExclusiveCallback, useServices} from '../../../hooks';
import {showToast} from '../../../reducers';
import {formatCoordinates} from '../../../utils/geography';

/** Returns a function that opens the system share sheet, unless it is already open. */
export const useShareDump = dump => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {config, share} = useServices();

    return useExclusiveCallback(async () => {
        const coordinates = formatCoordinates(dump);
        const url = `${config.apiUrl}/share/${dump.id}`;
        try {
            await share.shareText(t(`dumpDetail.share.message.${dump.status}`, {coordinates, url}));
        } catch {
            dispatch(showToast({tone: 'error', title: t('dumpDetail.share.failed')}));
        }
    });
};
