import {useIsFocused} from '@react-navigation/native';
import {NewBadgeSheet} from '../screens';
import {Toast} from '../screens/components';

// A new badge waits until the user has left any form or the camera.
const ROUTES_WITH_BADGE_SHEET = ['Tabs', 'DumpDetail'];

/** Renders app-wide overlays in the focused screen; at the root, iOS modals would cover them. */
const ScreenOverlays = ({route, children}) => {
    const isFocused = useIsFocused();
    return (
        <>
            {children}
            {isFocused && <Toast />}
            {isFocused && ROUTES_WITH_BADGE_SHEET.includes(route.name) && <NewBadgeSheet />}
        </>
    );
};

export default ScreenOverlays;
