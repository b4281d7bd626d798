import {useTranslation} from 'react-i18next';
import {Pill} from '../feedback';

const APPEARANCES = {
    pending: {icon: 'time-outline', tone: 'warning'},
    sending: {icon: 'cloud-upload-outline', tone: 'neutral'},
    limited: {icon: 'hourglass-outline', tone: 'warning'},
    needsSignIn: {icon: 'lock-closed-outline', tone: 'warning'},
    failed: {icon: 'alert-circle', tone: 'danger'},
    sent: {icon: 'checkmark-done', tone: 'success'},
    merged: {icon: 'git-merge-outline', tone: 'success'}
};

/** syncState is a result of getSyncState. */
const SyncStatePill = ({syncState}) => {
    const {t} = useTranslation();
    return <Pill label={t(`activity.syncState.${syncState}`)} {...APPEARANCES[syncState]} />;
};

export default SyncStatePill;
