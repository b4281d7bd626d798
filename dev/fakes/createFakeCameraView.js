import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Image} from 'react-native';

/** Each time the camera opens, it shows and captures the picture from getNextPictureUri. */
export const createFakeCameraView = (simulator, getNextPictureUri) => {
    const FakeCameraView = ({ref, onReady, onUnavailable, style}) => {
        const [uri] = useState(getNextPictureUri);
        const {hasCamera} = simulator.getState();
        const reportAvailability = useEffectEvent(() => (hasCamera ? onReady() : onUnavailable()));

        useEffect(() => {
            reportAvailability();
        }, []);
        useImperativeHandle(ref, () => ({capturePhoto: async () => ({uri})}), [uri]);

        return hasCamera && <Image aria-hidden source={{uri}} style={style} />;
    };
    return FakeCameraView;
};
