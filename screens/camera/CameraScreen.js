import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsScreenActive, useServices} from '../../hooks';
import {
    CaptionText,
    createThemedStyles,
    EmptyState,
    IconButton,
    Notice,
    Radius,
    Screen,
    ScreenHeader,
    Spacing
} from '../components';
import ShutterButton from './components/ShutterButton';
import {useCapture} from './hooks/useCapture';

const CameraScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isScreenActive = useIsScreenActive();
    const {CameraView} = useServices();
    const {cameraRef, status, capturePhoto, handleReady, handleUnavailable} = useCapture(
        route.params.formRouteName
    );

    const handleClose = () => navigation.goBack();

    if (status === 'unavailable') {
        return (
            <Screen header={<ScreenHeader title={t('camera.title')} onClose={handleClose} />}>
                <EmptyState
                    icon="material:camera-off-outline"
                    tone="warning"
                    title={t('camera.unavailableTitle')}
                    message={t('camera.unavailableMessage')}
                    action={{label: t('camera.backToForm'), onPress: handleClose}}
                />
            </Screen>
        );
    }
    return (
        <Screen
            hasDarkTop
            style={[styles.screen, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
            <IconButton
                icon="close"
                label={t('common.close')}
                color="white"
                onPress={handleClose}
                style={styles.closeButton}
            />
            <View style={styles.viewfinder}>
                <CameraView
                    ref={cameraRef}
                    isActive={isScreenActive}
                    onReady={handleReady}
                    onUnavailable={handleUnavailable}
                    style={StyleSheet.absoluteFill}
                />
                {status === 'failed' && (
                    <Notice tone="danger" message={t('camera.failed')} style={styles.notice} />
                )}
            </View>
            <View style={styles.controls}>
                <CaptionText weight="semiBold" color="white" align="center">
                    {t('camera.hint')}
                </CaptionText>
                <ShutterButton
                    isBusy={status === 'starting' || status === 'capturing'}
                    onPress={capturePhoto}
                />
            </View>
        </Screen>
    );
};

const useStyles = createThemedStyles(colors => ({
    screen: {backgroundColor: colors.black},
    closeButton: {margin: Spacing.xs},
    viewfinder: {
        flex: 1,
        justifyContent: 'flex-end',
        borderRadius: Radius.sheet,
        overflow: 'hidden'
    },
    notice: {margin: Spacing.lg},
    controls: {gap: Spacing.lg, padding: Spacing.lg}
}));

export default CameraScreen;
