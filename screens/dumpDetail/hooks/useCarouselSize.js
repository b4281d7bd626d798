import {useWindowDimensions} from 'react-native';

const ASPECT_RATIO = 4 / 3;
// On a short screen, the title and the status must still fit above the buttons.
const MAX_HEIGHT_FRACTION = 0.35;

export const useCarouselSize = () => {
    const {width, height} = useWindowDimensions();
    return {
        width,
        height: Math.round(Math.min(width / ASPECT_RATIO, height * MAX_HEIGHT_FRACTION))
    };
};
