import {StyleSheet} from 'react-native';
import {IconCircle, Thumbnail} from '../graphics';
import {EVENT_ICONS, Radius} from '../theme';

export const EVENT_THUMBNAIL_SIZE = 56;

/** An event's photo or, if it has none, the icon of its kind. */
export const EventThumbnail = ({kind, url, localUri}) =>
    url || localUri ? (
        <Thumbnail url={url} localUri={localUri} size={EVENT_THUMBNAIL_SIZE} />
    ) : (
        <IconCircle {...EVENT_ICONS[kind]} size={EVENT_THUMBNAIL_SIZE} style={styles.tile} />
    );

const styles = StyleSheet.create({
    tile: {borderRadius: Radius.field}
});
