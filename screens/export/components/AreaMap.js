import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../hooks';
import {formatBbox} from '../../../utils/geography';
import {isWithinBounds} from '../../../utils/viewports';
import {
    buildDumpSource,
    CaptionText,
    MAP_IMAGES,
    Radius,
    Spacing,
    useDumpSource,
    useTheme
} from '../../components';
import {buildBoundsSource} from '../buildBoundsSource';

const MAP_HEIGHT = 176;

/** @param {{filter: import('../../../api/search').DumpFilter}} props filter must have bounds. */
const AreaMap = ({filter: {bounds, types, sizes, dateRange}}) => {
    const {t} = useTranslation();
    const {MapView} = useServices();
    const {colors, colorScheme} = useTheme();
    const {matchingPoints} = useDumpSource(bounds);

    const sources = useMemo(() => {
        const points = matchingPoints.filter(point => isWithinBounds(point, bounds));
        return [buildBoundsSource(bounds, colors.primary), buildDumpSource(points, colors)];
    }, [bounds, colors, matchingPoints]);

    // Tiles carry only the status.
    const showsExcludedDumps = types.length > 0 || sizes.length > 0 || dateRange !== null;
    return (
        <>
            <View style={styles.frame}>
                <MapView
                    key={formatBbox(bounds)}
                    label={t('export.map.label')}
                    colorScheme={colorScheme}
                    initialCamera={{bounds, padding: Spacing.sm}}
                    sources={sources}
                    images={MAP_IMAGES}
                    isInteractive={false}
                    style={styles.map}
                />
            </View>
            {showsExcludedDumps && <CaptionText>{t('export.map.unfiltered')}</CaptionText>}
        </>
    );
};

const styles = StyleSheet.create({
    frame: {
        height: MAP_HEIGHT,
        marginTop: Spacing.xs,
        borderRadius: Radius.card,
        overflow: 'hidden'
    },
    map: {flex: 1}
});

export default AreaMap;
