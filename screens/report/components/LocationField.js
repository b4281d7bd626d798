import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters, useServices} from '../../../hooks';
import {formatCoordinates} from '../../../utils/geography';
import {
    Button,
    Card,
    Field,
    IconButton,
    ListRow,
    Notice,
    Pill,
    Radius,
    Spacing,
    Touchable
} from '../../components';
import {usePin} from '../hooks/usePin';
import PinMap from './PinMap';

const STATUS_PILLS = {
    locating: {labelKey: 'report.location.locating', icon: 'navigate-outline', tone: 'neutral'},
    accurate: {labelKey: 'report.location.accuracy', icon: 'locate', tone: 'success'},
    inaccurate: {labelKey: 'report.location.accuracy', icon: 'warning-outline', tone: 'warning'},
    confirmed: {labelKey: 'report.location.confirmed', icon: 'checkmark', tone: 'success'},
    manual: {labelKey: 'report.location.manual', icon: 'hand-left-outline', tone: 'success'},
    denied: {labelKey: 'report.location.missing', icon: 'location-outline', tone: 'warning'},
    failed: {labelKey: 'report.location.missing', icon: 'location-outline', tone: 'warning'}
};

const LocationField = ({value: pin, photos, error, onChange, onLayout}) => {
    const {t} = useTranslation();
    const {formatDistance} = useFormatters();
    const {MapView} = useServices();
    const {status, canReset, dragPin, confirmPin, resetPin, openPicker} = usePin({
        pin,
        photos,
        onChange
    });
    const {labelKey, ...pillProps} = STATUS_PILLS[status];
    const distance = formatDistance(pin?.accuracyM ?? 0);
    const hasGalleryPhoto = photos.some(photo => photo.source === 'gallery');
    const tapHint = status === 'locating' ? t('report.location.tapToPlace') : null;

    return (
        <Field
            label={t('report.location.label')}
            accessory={<Pill {...pillProps} label={t(labelKey, {distance})} />}
            error={error}
            onLayout={onLayout}>
            {MapView ? (
                <PinMap pin={pin} hint={tapHint} onDrag={dragPin} style={styles.map}>
                    {/* Before the first fix the map can span a continent, and a swipe that was
                        meant to scroll the form would leave the pin far from the dump. */}
                    {tapHint && (
                        <Touchable
                            aria-label={tapHint}
                            onPress={openPicker}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                    <IconButton
                        isFloating
                        icon="expand"
                        label={t('report.location.openPicker')}
                        onPress={openPicker}
                        style={styles.expandButton}
                    />
                </PinMap>
            ) : (
                <Card>
                    <ListRow
                        icon="location"
                        label={pin ? formatCoordinates(pin) : t('report.location.typeCoordinates')}
                        description={t('report.location.noMap')}
                        onPress={openPicker}
                    />
                </Card>
            )}
            {(status === 'denied' || status === 'failed') && (
                <Notice
                    message={t(`report.location.${status}`)}
                    action={{label: t('report.location.place'), onPress: openPicker}}
                />
            )}
            {status === 'inaccurate' && (
                <Notice
                    message={t('report.location.inaccurate')}
                    action={{label: t('report.location.confirm'), onPress: confirmPin}}
                />
            )}
            {status === 'accurate' && hasGalleryPhoto && (
                <Notice
                    tone="neutral"
                    icon="images-outline"
                    message={t('report.location.galleryHint')}
                />
            )}
            {canReset && (
                <Button
                    variant="text"
                    icon="locate"
                    label={t('report.location.reset')}
                    onPress={resetPin}
                />
            )}
        </Field>
    );
};

const styles = StyleSheet.create({
    map: {height: 160, borderRadius: Radius.field},
    expandButton: {position: 'absolute', top: Spacing.sm, right: Spacing.sm}
});

export default LocationField;
