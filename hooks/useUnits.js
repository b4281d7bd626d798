import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectSettings} from '../reducers';
import {useServices} from '../services/ServicesContext';
import {getSystemUnits} from '../utils/getSystemUnits';

/** @returns {'metric' | 'imperial'} The chosen units, or else the system's. */
export const useUnits = () => {
    const {device} = useServices();
    const {units} = useSelector(selectSettings);
    return useMemo(() => units ?? getSystemUnits(device), [device, units]);
};
