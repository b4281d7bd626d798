import {useNavigation, useRoute} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {useExclusiveCallback, usePermission, useRouteResult, useServices} from '../../../hooks';
import {setPermissionStatus} from '../../../reducers';
import {PermissionDeniedError} from '../../../services/errors';

/** Opens the camera and the gallery, and adds their photos to photoList, a result of usePhotos. */
export const usePhotoSources = photoList => {
    const navigation = useNavigation();
    const route = useRoute();
    const dispatch = useDispatch();
    const {gallery, permissions} = useServices();
    const cameraPermission = usePermission('camera');
    // Only checked, never requested: the system's picker needs no permission.
    const libraryPermission = usePermission('photoLibrary');

    useRouteResult('capturedUri', uri => photoList.addPhotos([uri], 'camera'));

    const openCamera = useExclusiveCallback(async () => {
        if ((await cameraPermission.requestPermission()) === 'granted') {
            navigation.navigate('Camera', {formRouteName: route.name});
        }
    });

    const openGallery = useExclusiveCallback(async () => {
        try {
            const assets = await gallery.pickPhotos({limit: photoList.remainingCount});
            const uris = assets.map(asset => asset.uri);
            photoList.addPhotos(uris, 'gallery');
        } catch (error) {
            if (error instanceof PermissionDeniedError) {
                dispatch(setPermissionStatus({name: 'photoLibrary', status: 'denied'}));
            } else {
                photoList.reportUnreadablePhoto();
            }
        }
    });

    return {
        isCameraDenied: cameraPermission.status === 'denied',
        isGalleryDenied: libraryPermission.status === 'denied',
        openCamera,
        openGallery,
        openSettings: () => permissions.openSettings()
    };
};
