import {View} from 'react-native';
import IconCircle from './IconCircle';
import {createThemedStyles, EVENT_ICONS, Radius, Spacing} from './theme';
import Thumbnail from './Thumbnail';

export const EVENT_THUMBNAIL_SIZE = 56;
const KIND_ICON_SIZE = 26;

/** An event's photo, marked with the icon of its kind. Without a photo, the icon fills it. */
export const EventThumbnail = ({kind, url, localUri}) => {
    const styles = useStyles();
    if (!url && !localUri) {
        return (
            <IconCircle {...EVENT_ICONS[kind]} size={EVENT_THUMBNAIL_SIZE} style={styles.tile} />
        );
    }
    return (
        <View>
            <Thumbnail url={url} localUri={localUri} size={EVENT_THUMBNAIL_SIZE} />
            <IconCircle {...EVENT_ICONS[kind]} size={KIND_ICON_SIZE} style={styles.kindIcon} />
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    tile: {borderRadius: Radius.field},
    kindIcon: {
        position: 'absolute',
        right: -Spacing.xs,
        bottom: -Spacing.xs,
        borderWidth: 2,
        borderColor: colors.surface
    }
}));
