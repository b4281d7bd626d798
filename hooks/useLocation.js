import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {setLastFix} from '../reducers';
import {useServices} from '../services/ServicesContext';
import {useIsScreenActive} from './useIsScreenActive';
import {usePermission} from './usePermission';

/**
 * Runs the GPS while the screen is active and permitted. It never prompts by itself.
 * fix is null until this screen has received one; selectLastFix has the latest of any screen.
 */
export const useLocation = ({isEnabled = true} = {}) => {
    const {location} = useServices();
    const dispatch = useDispatch();
    const isScreenActive = useIsScreenActive();
    const {status: permissionStatus, requestPermission} = usePermission('location');
    const [fix, setFix] = useState(null);
    const [hasFailed, setHasFailed] = useState(false);
    const isWatching = isEnabled && isScreenActive && permissionStatus === 'granted';

    useEffect(() => {
        if (!isWatching) {
            return undefined;
        }
        return location.watchPosition({
            onFix: nextFix => {
                setFix(nextFix);
                setHasFailed(false);
                dispatch(setLastFix(nextFix));
            },
            onError: () => setHasFailed(true)
        });
    }, [dispatch, isWatching, location]);

    return {fix, hasFailed, permissionStatus, requestPermission};
};
