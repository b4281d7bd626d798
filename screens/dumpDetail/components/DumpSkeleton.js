import {StyleSheet, View} from 'react-native';
import {Radius, Screen, Skeleton, SkeletonBlock, Spacing} from '../../components';
import {useCarouselSize} from '../hooks/useCarouselSize';
import DumpHeader from './DumpHeader';

const PILL_WIDTHS = [76, 100, 88];

const DumpSkeleton = () => {
    const carouselSize = useCarouselSize();
    return (
        <Screen hasDarkTop>
            <DumpHeader />
            <Skeleton>
                <SkeletonBlock {...carouselSize} radius={0} />
                <View style={styles.facts}>
                    <SkeletonBlock width="60%" height={28} />
                    <SkeletonBlock width="75%" />
                    <View style={styles.pills}>
                        {PILL_WIDTHS.map(width => (
                            <SkeletonBlock
                                key={width}
                                width={width}
                                height={28}
                                radius={Radius.card}
                            />
                        ))}
                    </View>
                    <SkeletonBlock width="95%" />
                    <SkeletonBlock width="55%" />
                    <SkeletonBlock height={160} radius={Radius.card} style={styles.history} />
                </View>
            </Skeleton>
        </Screen>
    );
};

const styles = StyleSheet.create({
    facts: {gap: Spacing.md, padding: Spacing.lg},
    pills: {flexDirection: 'row', gap: Spacing.sm},
    history: {marginTop: Spacing.xl}
});

export default DumpSkeleton;
