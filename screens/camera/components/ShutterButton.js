import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, Radius, Spacing, Spinner, Touchable} from '../../components';

const ShutterButton = ({isBusy, onPress}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <Touchable
            aria-label={t('camera.shutter')}
            aria-busy={isBusy}
            disabled={isBusy}
            onPress={onPress}
            style={styles.ring}>
            <View style={styles.disc}>{isBusy && <Spinner color="black" />}</View>
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    ring: {
        alignSelf: 'center',
        padding: Spacing.xs,
        borderWidth: 4,
        borderColor: colors.white,
        borderRadius: Radius.pill
    },
    disc: {
        width: 62,
        height: 62,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.white,
        borderRadius: Radius.pill
    }
}));

export default ShutterButton;
