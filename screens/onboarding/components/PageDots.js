import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, Opacity, Radius, Spacing} from '../../components';

const PageDots = ({pageIndex, pageCount}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View
            accessible
            role="img"
            aria-label={t('onboarding.pagePosition', {number: pageIndex + 1, total: pageCount})}
            style={styles.dots}>
            {Array.from({length: pageCount}, (_, index) => (
                <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
            ))}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    dots: {flexDirection: 'row', alignSelf: 'center', gap: Spacing.sm, padding: Spacing.sm},
    dot: {
        width: Spacing.sm,
        height: Spacing.sm,
        borderRadius: Radius.pill,
        backgroundColor: colors.primary,
        opacity: Opacity.disabled
    },
    currentDot: {width: Spacing.xl, opacity: 1}
}));

export default PageDots;
