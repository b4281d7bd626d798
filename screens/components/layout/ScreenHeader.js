import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../controls';
import {ControlSize, createThemedStyles, MaxFontScale, Spacing} from '../theme';
import {HeadingText} from '../typography';

/** Pass onBack on a pushed screen and onClose on a modal. children are trailing controls. */
const ScreenHeader = ({title, onBack, onClose, children}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const onLeave = onBack ?? onClose;
    return (
        <View style={[styles.header, {paddingTop: insets.top}]}>
            <View style={styles.row}>
                {onLeave && (
                    <IconButton
                        icon={onBack ? 'chevron-back' : 'close'}
                        label={onBack ? t('common.back') : t('common.close')}
                        color="onHeader"
                        onPress={() => onLeave()}
                    />
                )}
                <HeadingText
                    color="onHeader"
                    maxFontSizeMultiplier={MaxFontScale.bar}
                    style={[styles.title, !onLeave && styles.indentedTitle]}>
                    {title}
                </HeadingText>
                {children}
            </View>
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    header: {backgroundColor: colors.header},
    row: {
        minHeight: ControlSize.button,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: Spacing.xs
    },
    title: {flex: 1, padding: Spacing.xs},
    indentedTitle: {paddingLeft: Spacing.md}
}));

export default ScreenHeader;
