import {useIsLargeText} from './useIsLargeText';
import {useIsNarrowScreen} from './useIsNarrowScreen';

/** True when large text or a narrow screen leaves too little width for columns of text. */
export const useIsCompactLayout = () => {
    const isLargeText = useIsLargeText();
    const isNarrowScreen = useIsNarrowScreen();
    return isLargeText || isNarrowScreen;
};
