import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useBackButton} from '../../../hooks';
import {selectStatusFilter, selectViewport} from '../../../reducers';
import {getFeaturePosition} from '../../components';
import {resolveClusterPress} from '../resolveClusterPress';

/** Handles presses on the map. selection is {position, dumpIds} while a preview is open. */
export const useSelection = mapRef => {
    const navigation = useNavigation();
    const viewport = useSelector(selectViewport);
    const statusFilter = useSelector(selectStatusFilter);
    const [selection, setSelection] = useState(null);

    // The new filter may hide the selected pin.
    useEffect(() => setSelection(null), [statusFilter]);

    const clearSelection = () => setSelection(null);
    useBackButton({isEnabled: selection !== null, onPress: clearSelection});

    const handleClusterPress = async cluster => {
        const map = mapRef.current;
        const position = getFeaturePosition(cluster);
        // The map rejects the id of a cluster that new data has replaced since the press.
        const result = await resolveClusterPress(map, cluster, viewport.zoom).catch(() => null);
        setSelection(result?.dumpIds ? {position, dumpIds: result.dumpIds} : null);
        if (result?.zoom) {
            map.moveCamera({center: position, zoom: result.zoom});
        }
    };

    const handleMapPress = feature => {
        const {status, dumpCount, dumpId} = feature?.properties ?? {};
        if (status === 'pending') {
            navigation.navigate('Activity');
        } else if (dumpCount > 1) {
            handleClusterPress(feature);
        } else {
            setSelection(
                dumpId ? {position: getFeaturePosition(feature), dumpIds: [dumpId]} : null
            );
        }
    };

    return {selection, handleMapPress, clearSelection};
};
