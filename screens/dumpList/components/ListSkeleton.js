import {StyleSheet} from 'react-native';
import {DumpCardPlaceholder, Skeleton, Spacing} from '../../components';

const PLACEHOLDER_COUNT = 6;

const ListSkeleton = () => (
    <Skeleton style={styles.skeleton}>
        {Array.from({length: PLACEHOLDER_COUNT}, (_, index) => (
            <DumpCardPlaceholder key={index} />
        ))}
    </Skeleton>
);

const styles = StyleSheet.create({
    skeleton: {
        flex: 1,
        gap: Spacing.md,
        paddingHorizontal: Spacing.lg,
        paddingTop: Spacing.xxs,
        overflow: 'hidden'
    }
});

export default ListSkeleton;
