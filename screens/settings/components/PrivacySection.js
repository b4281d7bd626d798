import {View} from 'react-native';
import {
    BodyText,
    Card,
    createThemedStyles,
    HeadingText,
    IconCircle,
    Radius,
    Spacing
} from '../../components';

const PrivacySection = ({icon, title, statements}) => {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            <View style={styles.titleRow}>
                <IconCircle icon={icon} />
                <HeadingText style={styles.text}>{title}</HeadingText>
            </View>
            {statements.map(statement => (
                <View key={statement} style={styles.statement}>
                    <View style={styles.bullet} />
                    <BodyText color="textSecondary" style={styles.text}>
                        {statement}
                    </BodyText>
                </View>
            ))}
        </Card>
    );
};

const useStyles = createThemedStyles(colors => ({
    card: {gap: Spacing.md, padding: Spacing.lg},
    titleRow: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md},
    statement: {flexDirection: 'row', gap: Spacing.md},
    bullet: {
        width: 6,
        height: 6,
        marginTop: Spacing.sm,
        borderRadius: Radius.pill,
        backgroundColor: colors.primary
    },
    text: {flex: 1}
}));

export default PrivacySection;
