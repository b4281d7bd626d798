import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useSelector} from 'react-redux';
import {getSyncState} from '../../../queue';
import {selectUser} from '../../../reducers';
import {UnsentActionSummary} from '../../components';
import {useEntryCaption} from '../hooks/useEntryCaption';
import UnsentActionControls from './UnsentActionControls';

const UnsentActionRow = ({action, onDiscard}) => {
    const navigation = useNavigation();
    const user = useSelector(selectUser);
    const caption = useEntryCaption(action.location, action.createdAt);
    const syncState = getSyncState(action, user?.id);
    const {dumpId} = action.payload;
    return (
        <>
            <UnsentActionSummary
                action={action}
                syncState={syncState}
                caption={caption}
                onPress={dumpId && (() => navigation.navigate('DumpDetail', {dumpId}))}
            />
            <UnsentActionControls
                action={action}
                syncState={syncState}
                isSignedIn={user !== null}
                onDiscard={() => onDiscard(action.localId)}
            />
        </>
    );
};

export default memo(UnsentActionRow);
