import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectPermissionStatus, setPermissionStatus} from '../reducers';
import {useServices} from '../services/ServicesContext';
import {useIsScreenActive} from './useIsScreenActive';

/**
 * status is null until the first check, and is checked again on return from system settings.
 *
 * @param {import('../services/types').PermissionName} name
 */
export const usePermission = name => {
    const {permissions} = useServices();
    const dispatch = useDispatch();
    const isScreenActive = useIsScreenActive();
    const status = useSelector(state => selectPermissionStatus(state, name));

    const saveStatus = useCallback(
        nextStatus => {
            dispatch(setPermissionStatus({name, status: nextStatus}));
            return nextStatus;
        },
        [dispatch, name]
    );

    useEffect(() => {
        if (isScreenActive) {
            permissions.checkPermission(name).then(saveStatus);
        }
    }, [isScreenActive, name, permissions, saveStatus]);

    const requestPermission = useCallback(
        () => permissions.requestPermission(name).then(saveStatus),
        [name, permissions, saveStatus]
    );

    return {status, requestPermission};
};
