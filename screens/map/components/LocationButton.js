import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../hooks';
import {Button, IconButton, Radius, Sheet, Spinner} from '../../components';
import {useFloatingStyle} from '../hooks/useFloatingStyle';

/** @param {{userPosition: ReturnType<import('../hooks/useUserPosition').useUserPosition>}} props */
const LocationButton = ({userPosition: {request, isDenied, centerOnUser, cancelCentering}}) => {
    const {t} = useTranslation();
    const {permissions} = useServices();
    const floatingStyle = useFloatingStyle();

    const handleOpenSettings = () => {
        cancelCentering();
        permissions.openSettings();
    };

    return (
        <View>
            <IconButton
                isFloating
                icon={isDenied ? 'material:crosshairs-off' : 'material:crosshairs-gps'}
                color={isDenied ? 'textSecondary' : 'primary'}
                label={t('map.location.button')}
                aria-busy={request === 'awaitingFix'}
                onPress={centerOnUser}
            />
            {request === 'awaitingFix' && (
                <Spinner style={[StyleSheet.absoluteFill, floatingStyle, styles.spinner]} />
            )}
            <Sheet
                visible={request === 'denied'}
                title={t('map.location.deniedTitle')}
                message={t('map.location.deniedMessage')}
                onClose={cancelCentering}>
                <Button label={t('common.openSettings')} onPress={handleOpenSettings} />
                <Button
                    variant="secondary"
                    label={t('map.location.notNow')}
                    onPress={cancelCentering}
                />
            </Sheet>
        </View>
    );
};

const styles = StyleSheet.create({
    spinner: {borderRadius: Radius.pill}
});

export default LocationButton;
