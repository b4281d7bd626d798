import {View} from 'react-native';
import {useBottomInset} from '../../../hooks';
import {createThemedStyles, Spacing} from '../theme';

/** The buttons at the bottom of a screen, clear of the home bar. */
const FooterBar = ({children}) => {
    const styles = useStyles();
    const paddingBottom = Math.max(useBottomInset(), Spacing.md);

    return <View style={[styles.bar, {paddingBottom}]}>{children}</View>;
};

const useStyles = createThemedStyles(colors => ({
    bar: {
        gap: Spacing.sm,
        paddingHorizontal: Spacing.lg,
        paddingTop: Spacing.md,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.border
    }
}));

export default FooterBar;
