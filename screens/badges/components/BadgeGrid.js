import {StyleSheet, View} from 'react-native';
import {useIsCompactLayout} from '../../../hooks';
import {Spacing} from '../../components';

const splitIntoRows = tiles => [tiles.slice(0, 2), tiles.slice(2, 5), tiles.slice(5)];

/** Lays out seven keyed elements in rows of 2, 3 and 2, or else in one column. */
const BadgeGrid = ({tiles}) => {
    const rows = useIsCompactLayout() ? tiles.map(tile => [tile]) : splitIntoRows(tiles);
    return (
        <View style={styles.grid}>
            {rows.map((rowTiles, rowIndex) => (
                <View key={rowIndex} testID="badge-row" style={styles.row}>
                    {rowTiles}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    grid: {gap: Spacing.sm},
    row: {flexDirection: 'row', gap: Spacing.sm}
});

export default BadgeGrid;
