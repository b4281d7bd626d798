import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../../../hooks';
import {selectViewport} from '../../../reducers';
import {MIN_STREET_ZOOM, PIN_ZOOM} from '../../../utils/viewports';
import {
    ControlSize,
    createThemedStyles,
    LabelText,
    MaxFontScale,
    Opacity,
    Pin,
    PIN_ASPECT_RATIO,
    Radius,
    Shadow,
    Spacing,
    useTheme
} from '../../components';

const PIN_WIDTH = 34;
const WORLD_CAMERA = {center: {lat: 30, lng: 10}, zoom: 1};

const buildPinCamera = ({lat, lng}) => ({center: {lat, lng}, zoom: PIN_ZOOM});

const buildInitialCamera = (pin, viewport) => {
    if (pin) {
        return buildPinCamera(pin);
    }
    return viewport ? {center: viewport.center, zoom: viewport.zoom} : WORLD_CAMERA;
};

const getDragHintKey = (pin, zoom) => {
    if (zoom < MIN_STREET_ZOOM) {
        return 'report.location.zoomIn';
    }
    return pin ? 'report.location.dragToAdjust' : 'report.location.dragToPlace';
};

/** A draggable map under a fixed centre pin, which is faint while pin is null. */
const PinMap = ({pin, hint, onDrag, style, children}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const {colorScheme} = useTheme();
    const {MapView} = useServices();
    const viewport = useSelector(selectViewport);
    const mapRef = useRef(null);
    const [initialCamera] = useState(() => buildInitialCamera(pin, viewport));
    const [zoom, setZoom] = useState(initialCamera.zoom);

    useEffect(() => {
        // moveCamera during a drag would interrupt the gesture.
        if (pin && pin.source !== 'drag') {
            mapRef.current.moveCamera(buildPinCamera(pin));
        }
    }, [pin]);

    return (
        <View style={[styles.frame, style]}>
            <MapView
                ref={mapRef}
                label={t('report.location.map')}
                colorScheme={colorScheme}
                initialCamera={initialCamera}
                onDrag={onDrag}
                onViewportChange={settledViewport => setZoom(settledViewport.zoom)}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.hintRow}>
                <View style={styles.hint}>
                    <LabelText maxFontSizeMultiplier={MaxFontScale.mapHint}>
                        {hint ?? t(getDragHintKey(pin, zoom))}
                    </LabelText>
                </View>
            </View>
            <Pin
                status="reported"
                width={PIN_WIDTH}
                style={[styles.pin, !pin && styles.faintPin]}
            />
            {children}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    frame: {backgroundColor: colors.surfaceMuted, overflow: 'hidden'},
    pin: {
        position: 'absolute',
        top: '50%',
        left: '50%',
        marginTop: -PIN_WIDTH / PIN_ASPECT_RATIO,
        marginLeft: -PIN_WIDTH / 2,
        pointerEvents: 'none'
    },
    faintPin: {opacity: Opacity.disabled},
    // At the top, because the map's logo and attribution occupy the bottom.
    hintRow: {
        position: 'absolute',
        top: Spacing.sm,
        left: Spacing.sm,
        right: ControlSize.touchTarget + Spacing.lg,
        alignItems: 'flex-start',
        pointerEvents: 'none'
    },
    hint: {
        paddingHorizontal: Spacing.sm,
        paddingVertical: Spacing.xs,
        backgroundColor: colors.surface,
        borderRadius: Radius.field,
        boxShadow: Shadow.card
    }
}));

export default PinMap;
