import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../graphics';
import {createThemedStyles, IconSize, Spacing} from '../theme';
import {CaptionText} from '../typography';

/** Replaces a small map when the MapView service is null. Give it the map's style. */
const MapUnavailable = ({style}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    return (
        <View style={[styles.container, style]}>
            <Icon name="map-outline" size={IconSize.xl} color="textSecondary" />
            <CaptionText weight="semiBold" align="center">
                {t('map.unavailable.title')}
            </CaptionText>
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    container: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: Spacing.xs,
        padding: Spacing.sm,
        backgroundColor: colors.surfaceMuted
    }
}));

export default MapUnavailable;
