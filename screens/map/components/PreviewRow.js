import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDumpQuery} from '../../../api/dumps';
import {useFormatters} from '../../../hooks';
import {measureDistance} from '../../../utils/geography';
import {
    createThemedStyles,
    DumpCard,
    DumpCardPlaceholder,
    Notice,
    Skeleton,
    Spacing
} from '../../components';

const PreviewRow = ({dumpId, fix}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const {formatError} = useFormatters();
    const {data: dump, error, refetch} = useDumpQuery(dumpId);

    // A removed dump can still have cached data.
    if (error?.code === 'dump_not_found') {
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
            <Notice
                icon="cloud-offline-outline"
                message={formatError(error.code)}
                action={{label: t('common.retry'), onPress: refetch}}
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
