import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Button, Spacing} from '../../components';
import BadgesIllustration from './illustrations/BadgesIllustration';
import MapIllustration from './illustrations/MapIllustration';
import ReportIllustration from './illustrations/ReportIllustration';
import OnboardingPage from './OnboardingPage';
import PageDots from './PageDots';

const PAGES = [
    {name: 'report', Illustration: ReportIllustration},
    {name: 'map', Illustration: MapIllustration},
    {name: 'badges', Illustration: BadgesIllustration}
];

const IntroductionStep = ({onFinish}) => {
    const {t} = useTranslation();
    const {width} = useWindowDimensions();
    const isMotionReduced = useReducedMotion();
    const pagerRef = useRef(null);
    const [pageIndex, setPageIndex] = useState(0);

    const handleScroll = ({nativeEvent}) =>
        setPageIndex(Math.round(nativeEvent.contentOffset.x / width));

    const handleNext = () => {
        if (pageIndex < PAGES.length - 1) {
            pagerRef.current.scrollTo({x: (pageIndex + 1) * width, animated: !isMotionReduced});
        } else {
            onFinish();
        }
    };

    return (
        <>
            <Button
                variant="text"
                label={t('onboarding.skip')}
                onPress={onFinish}
                style={styles.skipButton}
            />
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollArea}>
                <ScrollView
                    ref={pagerRef}
                    testID="onboarding-pager"
                    tabIndex={0}
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={16}
                    onScroll={handleScroll}>
                    {PAGES.map((page, index) => (
                        <OnboardingPage key={page.name} {...page} isCurrent={index === pageIndex} />
                    ))}
                </ScrollView>
            </ScrollView>
            <View style={styles.footer}>
                <PageDots pageIndex={pageIndex} pageCount={PAGES.length} />
                <Button label={t('onboarding.next')} onPress={handleNext} />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    skipButton: {alignSelf: 'flex-end', marginRight: Spacing.lg},
    scrollArea: {flexGrow: 1},
    footer: {gap: Spacing.md, paddingHorizontal: Spacing.xl}
});

export default IntroductionStep;
