import {StyleSheet, View} from 'react-native';
import {
    Card,
    EVENT_THUMBNAIL_SIZE,
    Radius,
    Skeleton,
    SkeletonBlock,
    Spacing
} from '../../components';

const TITLE_WIDTHS = ['45%', '60%', '40%', '55%', '50%'];

const ActivitySkeleton = () => (
    <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={73} radius={Radius.card} />
        <SkeletonBlock width="20%" />
        <Card>
            {TITLE_WIDTHS.map(width => (
                <View key={width} style={styles.row}>
                    <SkeletonBlock
                        width={EVENT_THUMBNAIL_SIZE}
                        height={EVENT_THUMBNAIL_SIZE}
                        radius={Radius.field}
                    />
                    <View style={styles.lines}>
                        <SkeletonBlock width={width} />
                        <SkeletonBlock width="75%" />
                    </View>
                </View>
            ))}
        </Card>
    </Skeleton>
);

const styles = StyleSheet.create({
    skeleton: {flex: 1, gap: Spacing.md, padding: Spacing.lg, overflow: 'hidden'},
    row: {flexDirection: 'row', gap: Spacing.md, padding: Spacing.md},
    lines: {flex: 1, justifyContent: 'center', gap: Spacing.sm}
});

export default ActivitySkeleton;
