import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsLargeText} from '../../../hooks';
import {createThemedStyles, Spacing} from '../theme';

/**
 * Scrolling content that stays clear of the keyboard and the home bar. It must be a direct child
 * of Screen. footer is a fixed button bar, which scrolls with the content under large text.
 */
const ScrollLayout = ({footer, contentStyle, children, ...scrollViewProps}) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isLargeText = useIsLargeText();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const bottomInset = isAboveTabBar ? 0 : insets.bottom;

    const footerBar = footer && (
        <View style={[styles.footer, {paddingBottom: Math.max(bottomInset, Spacing.md)}]}>
            {footer}
        </View>
    );
    return (
        // Android draws edge to edge and no longer resizes the window, so it needs padding too.
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <ScrollView
                testID="scroll-layout"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.scrollArea, !footer && {paddingBottom: bottomInset}]}
                {...scrollViewProps}>
                <View style={[styles.content, contentStyle]}>{children}</View>
                {isLargeText && footerBar}
            </ScrollView>
            {!isLargeText && footerBar}
        </KeyboardAvoidingView>
    );
};

const useStyles = createThemedStyles(colors => ({
    container: {flex: 1},
    scrollArea: {flexGrow: 1},
    content: {flexGrow: 1, padding: Spacing.lg, gap: Spacing.lg},
    footer: {
        gap: Spacing.sm,
        paddingHorizontal: Spacing.lg,
        paddingTop: Spacing.md,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.border
    }
}));

export default ScrollLayout;
