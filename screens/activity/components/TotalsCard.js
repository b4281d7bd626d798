import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBadgesQuery} from '../../../api/badges';
import {useIsLargeText} from '../../../hooks';
import {CaptionText, Card, Spacing, TitleText} from '../../components';

const METRICS = ['reports', 'updates', 'cleanings'];

const TotalsCard = () => {
    const {t, i18n} = useTranslation();
    const isLargeText = useIsLargeText();
    const {data: badges} = useBadgesQuery();
    return (
        <Card testID="activity-totals" style={[styles.card, !isLargeText && styles.columns]}>
            {METRICS.map(metric => {
                const count = badges?.find(badge => badge.metric === metric).progress;
                return (
                    <View key={metric} accessible style={isLargeText ? styles.line : styles.column}>
                        <TitleText role="none" color="primary">
                            {count?.toLocaleString(i18n.language) ?? '–'}
                        </TitleText>
                        <CaptionText align="center">
                            {t(`activity.totals.${metric}`, {count: count ?? 0})}
                        </CaptionText>
                    </View>
                );
            })}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: Spacing.xs, padding: Spacing.md},
    columns: {flexDirection: 'row', flexWrap: 'wrap'},
    column: {flexGrow: 1, minWidth: '25%', alignItems: 'center'},
    line: {flexDirection: 'row', alignItems: 'baseline', gap: Spacing.sm}
});

export default TotalsCard;
