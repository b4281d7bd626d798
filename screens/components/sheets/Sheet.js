import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Modal, View} from 'react-native';
import ActionSheet, {useScrollHandlers} from 'react-native-actions-sheet';
import {GestureHandlerRootView, LegacyScrollView} from 'react-native-gesture-handler';
import {createThemedStyles, Radius, Spacing} from '../theme';
import {BodyText, TitleText} from '../typography';
import {useSheetLock} from './SheetLock';

/**
 * A bottom sheet. onClose fires when the user dismisses it by backdrop, swipe or back button.
 * It keeps its last content while it slides out, so the caller can clear its data at once.
 * A sheet without title needs label, its accessible name.
 */
const Sheet = ({visible, ...props}) => {
    const isShown = useIsFocused() && visible;
    const {hasLock, releaseLock} = useSheetLock(isShown);
    return hasLock && <OpenSheet visible={isShown} onHidden={releaseLock} {...props} />;
};

// ActionSheet's own ScrollView passes simultaneousHandlers, which gesture-handler 3 honours only
// on LegacyScrollView. Without it, the sheet's pan gesture cancels the scrolling.
const SheetScrollView = props => (
    <LegacyScrollView {...useScrollHandlers()} bounces={false} {...props} />
);

const OpenSheet = ({visible, onClose, onHidden, ...currentContent}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const sheetRef = useRef(null);
    const lastContentRef = useRef(currentContent);
    const isClosedByCallerRef = useRef(false);
    const [isHidden, setIsHidden] = useState(false);
    const {
        title,
        label = title,
        message,
        children
    } = visible ? currentContent : lastContentRef.current;

    useEffect(() => {
        lastContentRef.current = {title, label, message, children};
    });

    useEffect(() => {
        if (visible) {
            // ActionSheet avoids only a keyboard that opens after it.
            Keyboard.dismiss();
            sheetRef.current.show();
        } else {
            isClosedByCallerRef.current = true;
            sheetRef.current.hide();
        }
    }, [visible]);

    // ActionSheet keeps the onClose of an earlier render, so it only sets isHidden.
    const handleHidden = useEffectEvent(() => {
        onHidden();
        if (!isClosedByCallerRef.current) {
            onClose();
        }
    });
    useEffect(() => {
        if (isHidden) {
            handleHidden();
        }
    }, [isHidden]);

    return (
        // ActionSheet's own Modal accepts no accessible name.
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={() => sheetRef.current.hide()}>
            <GestureHandlerRootView>
                <ActionSheet
                    ref={sheetRef}
                    isModal={false}
                    closeOnPressBack={false}
                    gestureEnabled
                    drawUnderStatusBar={false}
                    defaultOverlayOpacity={0.5}
                    backdropProps={{role: 'button', 'aria-label': t('common.dismiss')}}
                    containerStyle={styles.sheet}
                    indicatorStyle={styles.indicator}
                    onClose={() => setIsHidden(true)}>
                    <SheetScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={styles.content}>
                        {title && (
                            <View style={styles.texts}>
                                <TitleText>{title}</TitleText>
                                {message && <BodyText color="textSecondary">{message}</BodyText>}
                            </View>
                        )}
                        {children}
                    </SheetScrollView>
                </ActionSheet>
            </GestureHandlerRootView>
        </Modal>
    );
};

const useStyles = createThemedStyles(colors => ({
    sheet: {
        backgroundColor: colors.surface,
        borderTopLeftRadius: Radius.sheet,
        borderTopRightRadius: Radius.sheet
    },
    indicator: {width: 40, height: 4, marginVertical: Spacing.md, backgroundColor: colors.border},
    content: {gap: Spacing.md, paddingHorizontal: Spacing.xl, paddingBottom: Spacing.lg},
    texts: {gap: Spacing.sm, marginVertical: Spacing.xs}
}));

export default Sheet;
