import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../../hooks';
import {BodyText, CaptionText, EVENT_ICONS, IconCircle, IconSize, Spacing} from '../../components';

/** An event's kind, date and author, if it has one. textProps apply to both lines. */
const EventCaption = ({event, style, ...textProps}) => {
    const {t} = useTranslation();
    const {formatDate} = useFormatters();
    return (
        <View accessible style={[styles.caption, style]}>
            <View style={styles.titleLine}>
                <IconCircle {...EVENT_ICONS[event.kind]} size={IconSize.lg} />
                <BodyText weight="semiBold" style={styles.title} {...textProps}>
                    {t(`dump.event.${event.kind}`)}
                </BodyText>
            </View>
            <CaptionText {...textProps}>
                {[formatDate(event.createdAt), event.authorName].filter(Boolean).join(' · ')}
            </CaptionText>
        </View>
    );
};

const styles = StyleSheet.create({
    caption: {gap: Spacing.xs},
    titleLine: {flexDirection: 'row', alignItems: 'center', gap: Spacing.sm},
    title: {flexShrink: 1}
});

export default EventCaption;
