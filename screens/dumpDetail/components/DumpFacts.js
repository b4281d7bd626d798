import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useFormatters, useLocation} from '../../../hooks';
import {selectLastFix} from '../../../reducers';
import {formatCoordinates, measureDistance} from '../../../utils/geography';
import {getDumpTitle} from '../../../utils/getDumpTitle';
import {
    BodyText,
    CaptionText,
    Icon,
    IconSize,
    Pill,
    SIZE_ICONS,
    Spacing,
    StatusPill,
    TitleText,
    WASTE_TYPE_ICONS
} from '../../components';

const DumpFacts = ({dump, note}) => {
    const {t} = useTranslation();
    const {formatDistance} = useFormatters();
    const lastFix = useSelector(selectLastFix);
    // A dump that a link opens at launch has no fix from an earlier screen.
    useLocation({isEnabled: lastFix === null});
    const locationParts = [
        // Without a place name, the title already gives the coordinates.
        dump.placeName && formatCoordinates(dump),
        lastFix &&
            t('dumpDetail.distance', {distance: formatDistance(measureDistance(lastFix, dump))})
    ].filter(Boolean);

    return (
        <View style={styles.facts}>
            <View style={styles.heading}>
                <View style={styles.titleLine}>
                    <TitleText style={styles.wrappingText}>{getDumpTitle(dump)}</TitleText>
                    <StatusPill status={dump.status} />
                </View>
                {locationParts.length > 0 && (
                    <View style={styles.location}>
                        <Icon name="location-outline" size={IconSize.sm} color="textSecondary" />
                        <CaptionText selectable style={styles.wrappingText}>
                            {locationParts.join(' · ')}
                        </CaptionText>
                    </View>
                )}
            </View>
            <View style={styles.pills}>
                <Pill
                    icon={SIZE_ICONS[dump.size]}
                    label={t(`dump.size.${dump.size}`)}
                    style={styles.pill}
                />
                {dump.types.map(type => (
                    <Pill
                        key={type}
                        icon={WASTE_TYPE_ICONS[type]}
                        label={t(`dump.type.${type}`)}
                        tone={type === 'hazardous' ? 'warning' : 'neutral'}
                        style={styles.pill}
                    />
                ))}
            </View>
            {note ? <BodyText selectable>{note}</BodyText> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    facts: {gap: Spacing.md},
    heading: {gap: Spacing.sm},
    titleLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        alignItems: 'center',
        gap: Spacing.sm
    },
    wrappingText: {flexShrink: 1},
    location: {flexDirection: 'row', alignItems: 'center', gap: Spacing.xs},
    pills: {flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm},
    pill: {minHeight: Spacing.xxl, paddingHorizontal: Spacing.md}
});

export default DumpFacts;
