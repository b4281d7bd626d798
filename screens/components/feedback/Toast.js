import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useAnnouncement} from '../../../hooks';
import {dismissToast, selectToast} from '../../../reducers';
import {Icon} from '../graphics';
import {ControlSize, createThemedStyles, IconSize, Radius, Shadow, Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;
const TONE_ICONS = {success: 'checkmark-circle', info: 'information-circle', error: 'alert-circle'};

/** Shows the toast that was last dispatched with showToast. */
const Toast = () => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const dispatch = useDispatch();
    const toast = useSelector(selectToast);
    useAnnouncement(toast && [toast.title, toast.message].filter(Boolean).join('. '));

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const durationMs = toast.message ? LONG_DURATION_MS : SHORT_DURATION_MS;
        const timer = setTimeout(() => dispatch(dismissToast()), durationMs);
        return () => clearTimeout(timer);
    }, [dispatch, toast]);

    if (!toast) {
        return null;
    }
    return (
        <Animated.View
            role="status"
            entering={FadeIn}
            exiting={FadeOut}
            style={[styles.toast, {top: insets.top + Spacing.xs}]}>
            <Icon name={TONE_ICONS[toast.tone]} size={IconSize.lg} color="background" />
            <View style={styles.texts}>
                <BodyText weight="semiBold" color="background">
                    {toast.title}
                </BodyText>
                {toast.message ? (
                    <CaptionText color="background">{toast.message}</CaptionText>
                ) : null}
            </View>
        </Animated.View>
    );
};

const useStyles = createThemedStyles(colors => ({
    toast: {
        position: 'absolute',
        left: Spacing.md,
        right: Spacing.md,
        minHeight: ControlSize.button + Spacing.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.md,
        paddingHorizontal: Spacing.lg,
        paddingVertical: Spacing.sm,
        backgroundColor: colors.textPrimary,
        borderRadius: Radius.card,
        boxShadow: Shadow.floating,
        pointerEvents: 'none'
    },
    texts: {flex: 1}
}));

export default Toast;
