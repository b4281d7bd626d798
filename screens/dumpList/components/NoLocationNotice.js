import {useTranslation} from 'react-i18next';
import {usePermission, useServices} from '../../../hooks';
import {Notice} from '../../components';

const NoLocationNotice = ({style}) => {
    const {t} = useTranslation();
    const {permissions} = useServices();
    const {status, requestPermission} = usePermission('location');

    const actionsByStatus = {
        undetermined: {label: t('dumpList.useLocation'), onPress: requestPermission},
        denied: {label: t('common.openSettings'), onPress: permissions.openSettings}
    };
    return (
        <Notice
            tone="neutral"
            icon="locate-outline"
            message={t('dumpList.noLocation')}
            action={actionsByStatus[status]}
            style={style}
        />
    );
};

export default NoLocationNotice;
