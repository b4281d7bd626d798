import {useWindowDimensions} from 'react-native';
import {useIsLargeText} from '../../../hooks';
import {NARROW_SCREEN_WIDTH} from '../../components';

/** True when a third of the screen's width cannot hold a translated badge name. */
export const useIsSingleColumn = () => {
    const {width} = useWindowDimensions();
    return useIsLargeText() || width < NARROW_SCREEN_WIDTH;
};
