import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useLocation} from '../../../hooks';
import {selectViewport, showToast} from '../../../reducers';

const NEIGHBOURHOOD_ZOOM = 14.5;
const OVERVIEW_CAMERA = {center: {lat: 48, lng: 14}, zoom: 2.5};

/**
 * Chooses the initial camera, and centres the map on the user: at the first fix unless a
 * viewport is saved, and after centerOnUser. request tracks the latter, and is null,
 * 'awaitingPermission', 'awaitingFix' or 'denied'.
 */
export const useUserPosition = mapRef => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const viewport = useSelector(selectViewport);
    const {fix, hasFailed, permissionStatus, requestPermission} = useLocation();
    const {center, zoom} = viewport ?? OVERVIEW_CAMERA;
    const [initialCamera] = useState({center, zoom});
    // A launch without a fix saves the overview, which is not a viewport that the user chose.
    const [needsFirstFix, setNeedsFirstFix] = useState(zoom <= OVERVIEW_CAMERA.zoom);
    const [request, setRequest] = useState(null);
    const isAwaitingFix = request === 'awaitingFix';

    const cancelCentering = () => {
        setNeedsFirstFix(false);
        setRequest(null);
    };

    const handleFix = useEffectEvent(() => {
        mapRef.current.moveCamera({
            center: {lat: fix.lat, lng: fix.lng},
            zoom: Math.max(zoom, NEIGHBOURHOOD_ZOOM)
        });
        cancelCentering();
    });

    const handleFailure = useEffectEvent(() => {
        const title = t('map.location.failed');
        dispatch(showToast({title, message: t('map.location.failedHint'), tone: 'error'}));
        setRequest(null);
    });

    useEffect(() => {
        if (fix && (needsFirstFix || isAwaitingFix)) {
            handleFix();
        } else if (hasFailed && isAwaitingFix) {
            handleFailure();
        }
    }, [fix, hasFailed, isAwaitingFix, needsFirstFix]);

    const centerOnUser = async () => {
        if (permissionStatus === 'granted') {
            setRequest('awaitingFix');
        } else if (request === null) {
            setRequest('awaitingPermission');
            setRequest((await requestPermission()) === 'granted' ? 'awaitingFix' : 'denied');
        }
    };

    return {
        fix: permissionStatus === 'granted' ? fix : null,
        isDenied: permissionStatus === 'denied',
        initialCamera,
        request,
        centerOnUser,
        cancelCentering
    };
};
