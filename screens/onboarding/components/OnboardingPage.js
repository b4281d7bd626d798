import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useAnnouncement} from '../../../hooks';
import {BodyText, Spacing, TitleText} from '../../components';

// The height that the texts and buttons need; the illustration takes what is left.
const RESERVED_HEIGHT = 400;
const MIN_ILLUSTRATION_SIZE = 140;
const MAX_ILLUSTRATION_SIZE = 300;

const OnboardingPage = ({name, Illustration, isCurrent = true, children}) => {
    const {t} = useTranslation();
    const {width, height} = useWindowDimensions();
    const title = t(`onboarding.pages.${name}.title`);
    const availableHeight = Math.max(height - RESERVED_HEIGHT, MIN_ILLUSTRATION_SIZE);
    const size = Math.min(availableHeight, MAX_ILLUSTRATION_SIZE);
    // Centring by flexbox would move the illustration with the length of each page's text.
    const paddingTop = (availableHeight - size) / 2;
    useAnnouncement(isCurrent && title);
    return (
        <View aria-hidden={!isCurrent} style={[styles.page, {width, paddingTop}]}>
            <Illustration size={size} />
            <TitleText align="center" style={styles.title}>
                {title}
            </TitleText>
            <BodyText color="textSecondary" align="center">
                {t(`onboarding.pages.${name}.message`)}
            </BodyText>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    page: {
        alignItems: 'center',
        gap: Spacing.md,
        paddingHorizontal: Spacing.xl,
        paddingBottom: Spacing.md
    },
    title: {marginTop: Spacing.lg}
});

export default OnboardingPage;
