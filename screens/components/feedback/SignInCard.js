import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls';
import {IconCircle} from '../graphics';
import {Card} from '../layout';
import {ControlSize, Spacing} from '../theme';
import {BodyText, CaptionText} from '../typography';

const SignInCard = ({icon, title, message}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <IconCircle icon={icon} size={ControlSize.touchTarget} />
                <View style={styles.texts}>
                    <BodyText weight="semiBold">{title}</BodyText>
                    <CaptionText>{message}</CaptionText>
                </View>
            </View>
            <Button
                label={t('signIn.steps.signIn.submit')}
                onPress={() => navigation.navigate('SignIn')}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {gap: Spacing.md, padding: Spacing.lg},
    row: {flexDirection: 'row', alignItems: 'center', gap: Spacing.md},
    texts: {flex: 1, gap: Spacing.xxs}
});

export default SignInCard;
