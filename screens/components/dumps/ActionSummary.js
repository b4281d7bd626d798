import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../../hooks';
import {Touchable} from '../controls';
import {Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';
import {EventThumbnail} from './EventThumbnail';
import SyncStatePill from './SyncStatePill';

/** One of the user's own actions, with its sync state. children follow the caption. */
const ActionSummary = ({
    eventKind,
    syncState,
    caption,
    thumbnailUrl,
    localUri,
    onPress,
    children
}) => {
    const {t} = useTranslation();
    const isNarrowScreen = useIsNarrowScreen();
    const Container = onPress ? Touchable : View;
    return (
        <Container accessible onPress={onPress} style={styles.row}>
            <EventThumbnail kind={eventKind} url={thumbnailUrl} localUri={localUri} />
            <View style={styles.texts}>
                <View style={isNarrowScreen ? styles.stackedTitle : styles.titleLine}>
                    <BodyText weight="semiBold">{t(`activity.kind.${eventKind}`)}</BodyText>
                    <SyncStatePill syncState={syncState} />
                </View>
                <CaptionText>{caption}</CaptionText>
                {children}
            </View>
        </Container>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: Spacing.md},
    texts: {flex: 1, gap: Spacing.xxs},
    stackedTitle: {alignItems: 'flex-start', gap: Spacing.xxs},
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: Spacing.xs
    }
});

export default ActionSummary;
