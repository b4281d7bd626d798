import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

/** Keeps its last value while the screen is hidden, so that panning the map costs it nothing. */
export const useFocusedSelector = selector => {
    const isFocused = useIsFocused();
    return useSelector(selector, (previous, next) => !isFocused || previous === next);
};
