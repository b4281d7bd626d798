import {StyleSheet} from 'react-native';
import {BADGE_STYLES, Card, Radius, Skeleton, SkeletonBlock, Spacing} from '../../components';
import BadgeGrid from './BadgeGrid';
import {TILE_ART_SIZE} from './BadgeTile';

const BadgesSkeleton = () => (
    <Skeleton style={styles.skeleton}>
        <Card style={styles.goal}>
            <SkeletonBlock width="30%" />
            <SkeletonBlock width="70%" />
            <SkeletonBlock height={6} />
        </Card>
        <BadgeGrid
            tiles={Object.keys(BADGE_STYLES).map(code => (
                <Card key={code} style={styles.tile}>
                    <SkeletonBlock
                        width={TILE_ART_SIZE}
                        height={TILE_ART_SIZE}
                        radius={Radius.pill}
                    />
                    <SkeletonBlock width="75%" />
                    <SkeletonBlock width="50%" />
                </Card>
            ))}
        />
    </Skeleton>
);

const styles = StyleSheet.create({
    skeleton: {flex: 1, gap: Spacing.lg, padding: Spacing.lg, overflow: 'hidden'},
    goal: {gap: Spacing.md, padding: Spacing.lg},
    tile: {flex: 1, alignItems: 'center', gap: Spacing.lg, padding: Spacing.lg}
});

export default BadgesSkeleton;
