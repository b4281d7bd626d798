import {useImperativeHandle} from 'react';
import {Camera, CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import {convertToUri} from './fileUris';

/** @param {import('./types').CameraViewProps} props */
const CameraView = ({ref, isActive, onReady, onUnavailable, style}) => {
    const photoOutput = usePhotoOutput({
        // The default is HEIC on iOS.
        containerFormat: 'jpeg',
        // The smallest preset above the 1600 px that are uploaded.
        targetResolution: CommonResolutions.FHD_4_3
    });

    useImperativeHandle(ref, () => ({
        capturePhoto: async () => {
            const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
            return {uri: convertToUri(filePath)};
        }
    }));

    return (
        <Camera
            // With a position, a missing camera reaches onError. useCameraDevice returns
            // undefined both then and while it is loading.
            device="back"
            outputs={[photoOutput]}
            isActive={isActive}
            enableNativeZoomGesture
            enableNativeTapToFocusGesture
            style={style}
            onStarted={onReady}
            onError={onUnavailable}
        />
    );
};

export default CameraView;
