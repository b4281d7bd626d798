import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSummary, CaptionText} from '../../components';
import {useEntryCaption} from '../hooks/useEntryCaption';
import DumpStatusLine from './DumpStatusLine';

/**
 * An event that the server has accepted.
 *
 * @param {{event: import('../../../api/schema').ActivityItem}} props event.dumpStatus can also be
 *     'removed', or undefined while it is unknown.
 */
const SentEventRow = ({event}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const caption = useEntryCaption(event, event.createdAt);

    const handlePress = () => navigation.navigate('DumpDetail', {dumpId: event.dumpId});

    return (
        <ActionSummary
            // The server stores a merged report as an update, but the user made a report.
            eventKind={event.merged ? 'created' : event.kind}
            syncState={event.merged ? 'merged' : 'sent'}
            caption={caption}
            thumbnailUrl={event.thumbnailUrl}
            onPress={event.dumpStatus === 'removed' ? undefined : handlePress}>
            {event.merged && <CaptionText>{t('activity.explanation.merged')}</CaptionText>}
            {event.dumpStatus && <DumpStatusLine status={event.dumpStatus} />}
        </ActionSummary>
    );
};

export default memo(SentEventRow);
