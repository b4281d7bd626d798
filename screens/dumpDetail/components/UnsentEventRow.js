import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {getSyncState} from '../../../queue';
import {selectSettings, selectUser} from '../../../reducers';
import {UnsentActionSummary} from '../../components';

/** A queued action in the history. It leads to My Activity, which offers Retry and Discard. */
const UnsentEventRow = ({action}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    // A link can open a dump before onboarding, when the tabs do not exist yet.
    const {hasCompletedOnboarding} = useSelector(selectSettings);

    const handlePress = () => navigation.popTo('Tabs', {screen: 'Activity'});

    return (
        <UnsentActionSummary
            action={action}
            syncState={getSyncState(action, user?.id)}
            caption={t('dumpDetail.history.unsent')}
            onPress={hasCompletedOnboarding ? handlePress : undefined}
        />
    );
};

export default memo(UnsentEventRow);
