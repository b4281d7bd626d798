import {StyleSheet, View} from 'react-native';
import {useAnnouncement, useIsScreenActive} from '../../../hooks';
import {Touchable} from '../controls';
import {Icon} from '../graphics';
import {ControlSize, Radius, Spacing, Tones, useTheme} from '../theme';
import {CaptionText} from '../typography';

// Below this width for the message, the action wraps onto its own line.
const MIN_MESSAGE_WIDTH = 190;

/** An inline message. tone is a key of Tones, and action is {label, onPress}. */
const Notice = ({message, icon = 'alert-circle-outline', tone = 'warning', action, style}) => {
    const {colors} = useTheme();
    const {color, background} = Tones[tone];
    useAnnouncement(useIsScreenActive() && message);
    return (
        <View style={[styles.notice, {backgroundColor: colors[background]}, style]}>
            <View style={styles.content}>
                <Icon name={icon} color={color} />
                <CaptionText role="alert" weight="semiBold" color={color} style={styles.message}>
                    {message}
                </CaptionText>
            </View>
            {action && (
                <Touchable onPress={() => action.onPress()} style={styles.action}>
                    <CaptionText weight="bold" color={color} style={styles.actionLabel}>
                        {action.label}
                    </CaptionText>
                </Touchable>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        borderRadius: Radius.field
    },
    content: {
        flexGrow: 1,
        flexBasis: MIN_MESSAGE_WIDTH,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.sm,
        padding: Spacing.md
    },
    message: {flex: 1},
    action: {
        minHeight: ControlSize.touchTarget,
        justifyContent: 'center',
        paddingHorizontal: Spacing.md
    },
    actionLabel: {textDecorationLine: 'underline'}
});

export default Notice;
