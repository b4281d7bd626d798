import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters, useIsCompactLayout} from '../../../hooks';
import {
    BadgeArt,
    CaptionText,
    Card,
    LabelText,
    ProgressBar,
    Spacing,
    TextSizes,
    Touchable
} from '../../components';
import {formatProgress, getProgressFraction} from '../badgeProgress';

export const TILE_ART_SIZE = 76;

const BadgeTile = ({badge, onPress}) => {
    const {t} = useTranslation();
    const {formatDate} = useFormatters();
    const isRow = useIsCompactLayout();
    const align = isRow ? 'left' : 'center';
    const name = t(`badges.catalogue.${badge.code}.name`);
    const progress = formatProgress(t, badge);
    const date = badge.awardedAt && formatDate(badge.awardedAt);
    const label = date
        ? t('badges.earnedLabel', {name, date, progress})
        : t('badges.lockedLabel', {name, progress});

    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
            <Card style={[styles.card, isRow && styles.rowCard]}>
                <BadgeArt code={badge.code} size={TILE_ART_SIZE} isLocked={!date} />
                <View style={[styles.texts, isRow && styles.rowTexts]}>
                    <CaptionText weight="semiBold" color="textPrimary" align={align}>
                        {name}
                    </CaptionText>
                    <LabelText weight="medium" color="textSecondary" align={align}>
                        {progress}
                    </LabelText>
                    <View style={styles.status}>
                        {date ? (
                            <LabelText color="primary" align={align}>
                                {date}
                            </LabelText>
                        ) : (
                            <ProgressBar
                                fraction={getProgressFraction(badge)}
                                style={!isRow && styles.insetBar}
                            />
                        )}
                    </View>
                </View>
            </Card>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    tile: {flex: 1},
    card: {
        flexGrow: 1,
        alignItems: 'center',
        gap: Spacing.sm,
        paddingHorizontal: Spacing.xs,
        paddingVertical: Spacing.md
    },
    rowCard: {flexDirection: 'row', gap: Spacing.md, paddingHorizontal: Spacing.md},
    texts: {alignSelf: 'stretch', gap: Spacing.xs},
    rowTexts: {flex: 1, justifyContent: 'center'},
    status: {minHeight: TextSizes.label.lineHeight, justifyContent: 'center'},
    insetBar: {marginHorizontal: Spacing.md}
});

export default BadgeTile;
