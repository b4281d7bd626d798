import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../../hooks';
import {BodyText, CaptionText, Spacing} from '../../components';

/** An event's kind, date and author, if it has one. textProps apply to both lines. */
const EventCaption = ({event, style, ...textProps}) => {
    const {t} = useTranslation();
    const {formatDate} = useFormatters();
    return (
        <View accessible style={[styles.caption, style]}>
            <BodyText weight="semiBold" {...textProps}>
                {t(`dump.event.${event.kind}`)}
            </BodyText>
            <CaptionText {...textProps}>
                {[formatDate(event.createdAt), event.authorName].filter(Boolean).join(' · ')}
            </CaptionText>
        </View>
    );
};

const styles = StyleSheet.create({
    caption: {gap: Spacing.xxs}
});

export default EventCaption;
