import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {usePermission, useRequest} from '../../../hooks';
import {updateSettings} from '../../../reducers';
import {Button, CaptionText, Card, IconCircle, Spacing} from '../../components';
import LocationIllustration from './illustrations/LocationIllustration';
import OnboardingPage from './OnboardingPage';

// Apple's guidelines allow one neutral button before a system prompt; the user declines there.
const LocationStep = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {requestPermission} = usePermission('location');

    const completeOnboarding = () => dispatch(updateSettings({hasCompletedOnboarding: true}));
    const request = useRequest({
        sendRequest: () => requestPermission().finally(completeOnboarding)
    });

    return (
        <>
            <ScrollView
                tabIndex={0}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.scrollArea}>
                <OnboardingPage name="location" Illustration={LocationIllustration}>
                    <Card style={styles.batteryNote}>
                        <IconCircle icon="battery-half-outline" />
                        <CaptionText style={styles.batteryText}>
                            {t('onboarding.batteryNote')}
                        </CaptionText>
                    </Card>
                </OnboardingPage>
            </ScrollView>
            <Button label={t('onboarding.continue')} onPress={request.send} style={styles.button} />
        </>
    );
};

const styles = StyleSheet.create({
    scrollArea: {paddingTop: Spacing.xl},
    batteryNote: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: Spacing.md,
        marginTop: Spacing.sm,
        padding: Spacing.md
    },
    batteryText: {flex: 1},
    button: {marginHorizontal: Spacing.xl}
});

export default LocationStep;
