import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
    ControlSize,
    createThemedStyles,
    HeadingText,
    IconButton,
    MaxFontScale,
    Spacing
} from '../../components';
import StatusBarScrim from './StatusBarScrim';

/** Round buttons that float over the carousel, or, when isOpaque, a bar with the title. */
const DumpHeader = ({title, isOpaque = false, onShare, onOpenMenu}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const buttonProps = isOpaque ? {color: 'onHeader'} : {isFloating: true};
    return (
        <View style={[styles.header, {paddingTop: insets.top}]}>
            <StatusBarScrim />
            {isOpaque && <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.bar} />}
            <View style={styles.row}>
                <IconButton
                    {...buttonProps}
                    icon="chevron-back"
                    label={t('common.back')}
                    onPress={() => navigation.goBack()}
                />
                <View style={styles.title}>
                    {isOpaque && (
                        <HeadingText
                            color="onHeader"
                            numberOfLines={1}
                            maxFontSizeMultiplier={MaxFontScale.bar}>
                            {title}
                        </HeadingText>
                    )}
                </View>
                {onShare && (
                    <IconButton
                        {...buttonProps}
                        icon="share-outline"
                        label={t('dumpDetail.share.label')}
                        onPress={onShare}
                    />
                )}
                {onOpenMenu && (
                    <IconButton
                        {...buttonProps}
                        icon="ellipsis-horizontal"
                        label={t('dumpDetail.menu.openForDump')}
                        onPress={onOpenMenu}
                    />
                )}
            </View>
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    // zIndex draws the header above the list, which follows it in reading order.
    header: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none'},
    bar: {position: 'absolute', inset: 0, backgroundColor: colors.header},
    row: {
        minHeight: ControlSize.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.sm,
        paddingHorizontal: Spacing.md,
        pointerEvents: 'box-none'
    },
    title: {flex: 1, pointerEvents: 'none'}
}));

export default DumpHeader;
