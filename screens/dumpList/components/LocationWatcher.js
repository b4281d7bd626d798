import {useLocation} from '../../../hooks';

/** Keeps the store's last fix current. As a hook, each fix would re-render the whole screen. */
const LocationWatcher = () => {
    useLocation();
    return null;
};

export default LocationWatcher;
