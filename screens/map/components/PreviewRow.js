import {useNavigation} from '@react-navigation/native';
import {isDumpRemoved, useDumpQuery} from '../../../api/dumps';
import {useFormatters} from '../../../hooks';
import {measureDistance} from '../../../utils/geography';
import {
    createThemedStyles,
    DumpCard,
    DumpCardPlaceholder,
    Notice,
    RetryNotice,
    Skeleton,
    Spacing
} from '../../components';

const PreviewRow = ({dumpId, fix}) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const {formatError} = useFormatters();
    const {data: dump, error, refetch} = useDumpQuery(dumpId);

    if (isDumpRemoved({error})) {
        return <Notice tone="neutral" message={formatError(error.code)} style={styles.notice} />;
    }
    if (dump) {
        return (
            <DumpCard
                dump={dump}
                distanceM={fix && measureDistance(fix, dump)}
                onPress={() => navigation.navigate('DumpDetail', {dumpId})}
                style={styles.row}
            />
        );
    }
    if (error) {
        return (
            <RetryNotice
                message={formatError(error.code)}
                onRetry={refetch}
                style={styles.notice}
            />
        );
    }
    return (
        <Skeleton>
            <DumpCardPlaceholder style={styles.row} />
        </Skeleton>
    );
};

const useStyles = createThemedStyles(colors => ({
    row: {backgroundColor: colors.transparent, boxShadow: 'none'},
    notice: {margin: Spacing.md}
}));

export default PreviewRow;
