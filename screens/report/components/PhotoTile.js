import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
    ControlSize,
    createThemedStyles,
    Icon,
    IconSize,
    Radius,
    Shadow,
    Spacing,
    Spinner,
    Thumbnail,
    Touchable
} from '../../components';

export const PhotoTile = ({uri, number, size, onRemove}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View>
            <Thumbnail localUri={uri} size={size} style={styles.thumbnail} />
            <Touchable
                aria-label={t('report.photos.remove', {number})}
                onPress={onRemove}
                style={styles.removeButton}>
                <View style={styles.removeCircle}>
                    <Icon name="close" size={IconSize.md} />
                </View>
            </Touchable>
        </View>
    );
};

export const CompressingTile = ({size}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View style={[styles.compressingTile, {width: size, minHeight: size}]}>
            <Spinner aria-label={t('report.photos.compressing')} />
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    // On a narrow screen, two stacked source buttons are taller than a square photo.
    thumbnail: {flexGrow: 1},
    removeButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: ControlSize.touchTarget,
        height: ControlSize.touchTarget,
        alignItems: 'flex-end',
        padding: Spacing.xs
    },
    removeCircle: {
        padding: Spacing.xs,
        backgroundColor: colors.surface,
        borderRadius: Radius.pill,
        boxShadow: Shadow.card
    },
    compressingTile: {
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surfaceMuted,
        borderRadius: Radius.field
    }
}));
