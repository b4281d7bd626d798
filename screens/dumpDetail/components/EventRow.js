import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../../hooks';
import {BodyText, EventThumbnail, IconButton, Spacing, Touchable} from '../../components';
import EventCaption from './EventCaption';
import PhotoLabel from './PhotoLabel';

const EventRow = ({event, onOpenMenu, onOpenPhoto}) => {
    const {t} = useTranslation();
    const {formatDate} = useFormatters();
    const {kind, photos} = event;
    const labelValues = {kind: t(`dump.event.${kind}`), date: formatDate(event.createdAt)};
    // The first report's note is the dump's note, which DumpFacts shows.
    const note = kind === 'created' ? null : event.note;

    return (
        <View testID="history-event">
            <View style={styles.row}>
                {photos.length === 0 ? (
                    <EventThumbnail kind={kind} />
                ) : (
                    <Touchable
                        aria-label={t('dumpDetail.history.openPhotos', {
                            ...labelValues,
                            count: photos.length
                        })}
                        onPress={() => onOpenPhoto(photos[0])}>
                        <EventThumbnail kind={kind} url={photos[0].thumbnailUrl} />
                        {photos.length > 1 && (
                            <PhotoLabel style={styles.photoCount}>+{photos.length - 1}</PhotoLabel>
                        )}
                    </Touchable>
                )}
                <EventCaption event={event} style={styles.caption} />
                <IconButton
                    icon="ellipsis-vertical"
                    color="textSecondary"
                    label={t('dumpDetail.menu.openForEvent', labelValues)}
                    onPress={() => onOpenMenu(event)}
                />
            </View>
            {note ? <BodyText style={styles.note}>{note}</BodyText> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', padding: Spacing.md, paddingRight: 0},
    photoCount: {
        top: Spacing.xs,
        left: Spacing.xs,
        paddingHorizontal: Spacing.xs,
        paddingVertical: 0
    },
    caption: {flex: 1, marginLeft: Spacing.md},
    note: {paddingHorizontal: Spacing.md, paddingBottom: Spacing.md}
});

export default memo(EventRow);
