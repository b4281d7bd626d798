/** Replaces react-native-vision-camera, whose API consists of native Nitro objects. */

import {useEffect} from 'react';
import {View} from 'react-native';
import {DIRECTORIES} from './createFakeFileSystem';

const photoOutput = {
    capturePhotoToFile: async (settings, callbacks) => {
        if (!settings || !callbacks) {
            throw new Error('capturePhotoToFile requires both settings and callbacks');
        }
        return {filePath: `${DIRECTORIES.TemporaryDirectoryPath}camera.jpeg`};
    }
};

export const CommonResolutions = {FHD_4_3: {width: 1440, height: 1920}};

export const usePhotoOutput = jest.fn(() => photoOutput);

export const Camera = ({isActive, outputs, onStarted, onError}) => {
    const isRunning = isActive && outputs.includes(photoOutput);
    useEffect(() => {
        if (isRunning) {
            onStarted();
        }
    }, [isRunning, onStarted]);
    return <View testID="camera" onError={onError} />;
};
