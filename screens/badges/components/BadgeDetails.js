import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BadgeArt, BodyText, SectionTitle, Spacing, TitleText} from '../../components';
import AnimatedBadge from './AnimatedBadge';

const ART_HEIGHT_FRACTION = 0.16;

const BadgeDetails = ({code, status, isLocked}) => {
    const {t} = useTranslation();
    const size = useWindowDimensions().height * ART_HEIGHT_FRACTION;
    return (
        <View style={styles.details}>
            {isLocked ? (
                <View style={styles.lockedArt}>
                    <BadgeArt isLocked code={code} size={size} />
                </View>
            ) : (
                <AnimatedBadge key={code} code={code} size={size} />
            )}
            <SectionTitle align="center">{status}</SectionTitle>
            <TitleText align="center">{t(`badges.catalogue.${code}.name`)}</TitleText>
            <BodyText color="textSecondary" align="center">
                {isLocked
                    ? t(`badges.catalogue.${code}.goal`)
                    : t(`badges.catalogue.${code}.praise`)}
            </BodyText>
        </View>
    );
};

const styles = StyleSheet.create({
    details: {alignItems: 'center', gap: Spacing.sm, marginBottom: Spacing.sm},
    lockedArt: {marginVertical: Spacing.lg}
});

export default BadgeDetails;
