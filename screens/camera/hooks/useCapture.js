import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useExclusiveCallback, useServices} from '../../../hooks';
import {deleteTemporaryFiles} from '../../../utils/deleteTemporaryFiles';

/** Takes one photo and returns it to the route formRouteName, as the parameter capturedUri. */
export const useCapture = formRouteName => {
    const navigation = useNavigation();
    const {files} = useServices();
    const cameraRef = useRef(null);
    const [status, setStatus] = useState('starting');

    const capturePhoto = useExclusiveCallback(async () => {
        setStatus('capturing');
        try {
            const {uri} = await cameraRef.current.capturePhoto();
            // The user can close the camera during the capture.
            if (navigation.isFocused()) {
                navigation.popTo(formRouteName, {capturedUri: uri}, {merge: true});
            } else {
                deleteTemporaryFiles(files, [uri]);
            }
        } catch {
            setStatus('failed');
        }
    });

    return {
        cameraRef,
        /** @type {'starting' | 'ready' | 'capturing' | 'failed' | 'unavailable'} */
        status,
        capturePhoto,
        handleReady: () => setStatus('ready'),
        handleUnavailable: () => setStatus('unavailable')
    };
};
