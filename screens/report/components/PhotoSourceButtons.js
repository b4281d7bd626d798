import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
    ControlSize,
    createThemedStyles,
    Icon,
    IconSize,
    LabelText,
    Radius,
    Spacing,
    Touchable
} from '../../components';

/** One button for each of camera and gallery that is not denied. */
const PhotoSourceButtons = ({photoSources, tileSize, isStacked, style}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const {isCameraDenied, isGalleryDenied, openCamera, openGallery} = photoSources;

    const renderButton = (icon, label, onPress) => (
        <Touchable
            onPress={onPress}
            style={[styles.button, !isStacked && [styles.tile, {minHeight: tileSize}]]}>
            <Icon name={icon} size={isStacked ? IconSize.md : IconSize.xl} color="primary" />
            <LabelText color="primary" align="center">
                {label}
            </LabelText>
        </Touchable>
    );

    return (
        <View style={[styles.buttons, !isStacked && styles.row, style]}>
            {!isCameraDenied &&
                renderButton('camera-outline', t('report.photos.camera'), openCamera)}
            {!isGalleryDenied &&
                renderButton('images-outline', t('report.photos.gallery'), openGallery)}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    buttons: {gap: Spacing.sm},
    row: {flexDirection: 'row'},
    button: {
        flexGrow: 1,
        minHeight: ControlSize.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        padding: Spacing.xs,
        backgroundColor: colors.surface,
        borderWidth: ControlSize.border,
        borderStyle: 'dashed',
        borderColor: colors.primary,
        borderRadius: Radius.field
    },
    tile: {flexBasis: 0, gap: Spacing.xs}
}));

export default PhotoSourceButtons;
