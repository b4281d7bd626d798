import {useTranslation} from 'react-i18next';
import {Pill} from '../feedback';
import {SYNC_STATE_ICONS} from '../theme';

/** syncState is a result of getSyncState. */
const SyncStatePill = ({syncState}) => {
    const {t} = useTranslation();
    return <Pill label={t(`activity.syncState.${syncState}`)} {...SYNC_STATE_ICONS[syncState]} />;
};

export default SyncStatePill;
