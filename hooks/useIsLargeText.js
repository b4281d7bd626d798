import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True when layouts must stack their columns and let fixed bars scroll. */
export const useIsLargeText = () => useWindowDimensions().fontScale > LARGE_FONT_SCALE;
