import {useServices} from '../../hooks';
import {Screen} from '../components';
import DumpMap from './components/DumpMap';
import MapFallback from './components/MapFallback';

const MapScreen = () => {
    const {MapView} = useServices();
    return <Screen>{MapView ? <DumpMap /> : <MapFallback />}</Screen>;
};

export default MapScreen;
