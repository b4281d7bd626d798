import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useAnnouncement} from '../../../hooks';
import {dismissToast, selectToast} from '../../../reducers';
import {Icon} from '../graphics';
import {createThemedStyles, IconSize, Radius, Shadow, Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 6_000;
// Clears the tab bar and the map's two buttons, and a button bar of two rows.
const BOTTOM_OFFSET = 196;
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
            style={[styles.container, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
            <View style={styles.toast}>
                <Icon name={TONE_ICONS[toast.tone]} size={IconSize.lg} color="background" />
                <View style={styles.texts}>
                    <BodyText weight="semiBold" color="background">
                        {toast.title}
                    </BodyText>
                    {toast.message ? (
                        <CaptionText color="background">{toast.message}</CaptionText>
                    ) : null}
                </View>
            </View>
        </Animated.View>
    );
};

const useStyles = createThemedStyles(colors => ({
    container: {
        position: 'absolute',
        left: Spacing.lg,
        right: Spacing.lg,
        alignItems: 'center',
        pointerEvents: 'none'
    },
    toast: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.md,
        paddingHorizontal: Spacing.lg,
        paddingVertical: Spacing.md,
        backgroundColor: colors.textPrimary,
        borderRadius: Radius.sheet,
        boxShadow: Shadow.floating
    },
    texts: {flexShrink: 1}
}));

export default Toast;
