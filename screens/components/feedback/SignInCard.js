import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, ListRow} from '../controls';
import {IconCircle} from '../graphics';
import {Card} from '../layout';
import {ControlSize, Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';

/** isCompact makes it a single row, for use above a list whose first entries must stay in view. */
const SignInCard = ({icon, title, message, isCompact}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    const handlePress = () => navigation.navigate('SignIn');

    if (isCompact) {
        return (
            <Card>
                <ListRow icon={icon} label={title} description={message} onPress={handlePress} />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <IconCircle icon={icon} size={ControlSize.touchTarget} />
                <View style={styles.texts}>
                    <BodyText weight="semiBold">{title}</BodyText>
                    <CaptionText>{message}</CaptionText>
                </View>
            </View>
            <Button label={t('signIn.steps.signIn.submit')} onPress={handlePress} />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: Spacing.md, padding: Spacing.lg},
    row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md},
    texts: {flex: 1, gap: Spacing.xxs}
});

export default SignInCard;
