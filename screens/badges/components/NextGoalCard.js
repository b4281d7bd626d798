import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
    BadgeArt,
    BodyText,
    CaptionText,
    Card,
    IconCircle,
    ProgressBar,
    Spacing
} from '../../components';
import {countRemaining, findNextBadge, getProgressFraction} from '../badgeProgress';

const ART_SIZE = 64;

const NextGoalCard = ({badges}) => {
    const {t} = useTranslation();
    const badge = findNextBadge(badges);

    if (!badge) {
        return (
            <Card style={styles.card}>
                <IconCircle icon="material:trophy" size={ART_SIZE} />
                <View style={styles.texts}>
                    <BodyText weight="semiBold">{t('badges.allEarned.title')}</BodyText>
                    <CaptionText>{t('badges.allEarned.message')}</CaptionText>
                </View>
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <BadgeArt code={badge.code} size={ART_SIZE} />
            <View style={styles.texts}>
                <CaptionText>{t('badges.nextBadge')}</CaptionText>
                <BodyText weight="semiBold">
                    {t(`badges.remaining.${badge.metric}`, {
                        count: countRemaining(badge),
                        name: t(`badges.catalogue.${badge.code}.name`)
                    })}
                </BodyText>
                <ProgressBar fraction={getProgressFraction(badge)} style={styles.bar} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md, padding: Spacing.lg},
    texts: {flex: 1, gap: Spacing.xs},
    bar: {marginTop: Spacing.xs}
});

export default NextGoalCard;
