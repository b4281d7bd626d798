import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useBottomInset, useIsLargeText} from '../../../hooks';
import {Spacing} from '../theme';
import FooterBar from './FooterBar';

/**
 * Scrolling content that stays clear of the keyboard and the home bar. It must be a direct child
 * of Screen. footer is a fixed button bar, which scrolls with the content under large text.
 */
const ScrollLayout = ({footer, contentStyle, children, ...scrollViewProps}) => {
    const isLargeText = useIsLargeText();
    const bottomInset = useBottomInset();
    const footerBar = footer && <FooterBar>{footer}</FooterBar>;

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

const styles = StyleSheet.create({
    container: {flex: 1},
    scrollArea: {flexGrow: 1},
    content: {flexGrow: 1, padding: Spacing.lg, gap: Spacing.lg}
});

export default ScrollLayout;
