import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useLocation, useRouteResult} from '../../../hooks';
import {isZeroPosition} from '../../../utils/geography';
import {
    createGpsPin,
    createManualPin,
    getPinStatus,
    isAwayFromFix,
    shouldFollowGps
} from '../pinRules';

/** Sets a report's pin from the GPS, the mini-map and the pin picker. */
export const usePin = ({pin, photos, onChange}) => {
    const navigation = useNavigation();
    const {fix: rawFix, hasFailed, permissionStatus, requestPermission} = useLocation();
    const fix = rawFix && !isZeroPosition(rawFix) ? rawFix : null;

    useEffect(() => {
        if (permissionStatus === 'undetermined') {
            requestPermission();
        }
    }, [permissionStatus, requestPermission]);

    const handleFix = useEffectEvent(() => {
        if (shouldFollowGps({pin, photos})) {
            onChange(createGpsPin(fix));
        }
    });
    useEffect(() => {
        if (fix) {
            handleFix();
        }
    }, [fix]);

    useRouteResult('pickedPosition', position =>
        onChange(createManualPin(position, 'coordinates'))
    );

    return {
        status: getPinStatus({pin, permissionStatus, hasFailed}),
        canReset: Boolean(pin && fix && isAwayFromFix(pin, fix)),
        dragPin: center => onChange(createManualPin(center, 'drag')),
        confirmPin: () => onChange({...pin, source: 'confirmedGps'}),
        resetPin: () => onChange(createGpsPin(fix)),
        openPicker: () =>
            navigation.navigate('PinPicker', {position: pin && {lat: pin.lat, lng: pin.lng}})
    };
};
