import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {hideAuthor, showToast} from '../../../reducers';
import {
    Button,
    createThemedStyles,
    Divider,
    EventThumbnail,
    ListRow,
    Radius,
    Sheet,
    Spacing
} from '../../components';
import EventCaption from './EventCaption';

const EventMenuSheet = ({event, onDelete, onFlag, onClose}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const dispatch = useDispatch();

    const handleHideAuthor = () => {
        dispatch(hideAuthor(event.authorKey));
        dispatch(showToast({title: t('dumpDetail.menu.authorHidden', {name: event.authorName})}));
        onClose();
    };

    return (
        <Sheet visible={event !== null} label={t('dumpDetail.menu.title')} onClose={onClose}>
            {event && (
                <>
                    <View style={styles.event}>
                        <EventThumbnail kind={event.kind} url={event.photos[0]?.thumbnailUrl} />
                        <EventCaption event={event} style={styles.caption} />
                    </View>
                    <View style={styles.options}>
                        {event.canDelete ? (
                            <ListRow
                                isDestructive
                                icon="trash-outline"
                                label={t('dumpDetail.menu.delete')}
                                description={t('dumpDetail.menu.deleteHint')}
                                onPress={onDelete}
                            />
                        ) : (
                            <ListRow
                                icon="flag-outline"
                                label={t('dumpDetail.menu.flag')}
                                description={t('dumpDetail.menu.flagHint')}
                                onPress={onFlag}
                            />
                        )}
                        {event.authorKey && !event.canDelete && (
                            <>
                                <Divider />
                                <ListRow
                                    icon="eye-off-outline"
                                    label={t('dumpDetail.menu.hideAuthor', {
                                        name: event.authorName
                                    })}
                                    description={t('dumpDetail.menu.hideAuthorHint')}
                                    trailing={false}
                                    onPress={handleHideAuthor}
                                />
                            </>
                        )}
                    </View>
                </>
            )}
            <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </Sheet>
    );
};

const useStyles = createThemedStyles(colors => ({
    event: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.md,
        paddingVertical: Spacing.xs
    },
    caption: {flex: 1},
    options: {borderWidth: 1, borderColor: colors.border, borderRadius: Radius.card}
}));

export default EventMenuSheet;
