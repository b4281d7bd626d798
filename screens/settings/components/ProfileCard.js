import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
    BodyText,
    CaptionText,
    Card,
    ControlSize,
    createThemedStyles,
    HeadingText,
    IconButton,
    Radius,
    Spacing
} from '../../components';
import EditNameSheet from './EditNameSheet';

const ProfileCard = ({user}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const [isEditing, setIsEditing] = useState(false);
    const [firstCharacter] = user.displayName;
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.avatar}>
                <HeadingText color="primary" allowFontScaling={false}>
                    {firstCharacter.toUpperCase()}
                </HeadingText>
            </View>
            <View style={styles.texts}>
                <BodyText weight="semiBold">{user.displayName}</BodyText>
                <CaptionText>
                    {user.authProvider === 'facebook' ? t('settings.profile.facebook') : user.email}
                </CaptionText>
            </View>
            <IconButton
                icon="create-outline"
                label={t('settings.profile.editName')}
                color="textSecondary"
                onPress={() => setIsEditing(true)}
            />
            <EditNameSheet user={user} visible={isEditing} onClose={() => setIsEditing(false)} />
        </Card>
    );
};

const useStyles = createThemedStyles(colors => ({
    card: {flexDirection: 'row', alignItems: 'center', padding: Spacing.md, paddingRight: 0},
    avatar: {
        width: ControlSize.touchTarget,
        height: ControlSize.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radius.pill,
        backgroundColor: colors.primaryTint
    },
    texts: {flex: 1, gap: Spacing.xxs, marginLeft: Spacing.md}
}));

export default ProfileCard;
