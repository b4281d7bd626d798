import {useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {Spacing} from '../../components';

/** The fields must be direct children of the ScrollLayout that receives scrollRef. */
export const useErrorScrolling = () => {
    const isMotionReduced = useReducedMotion();
    const scrollRef = useRef(null);
    const offsetsRef = useRef({});

    return {
        scrollRef,
        saveFieldOffset: (fieldName, layoutEvent) => {
            offsetsRef.current[fieldName] = layoutEvent.nativeEvent.layout.y;
        },
        scrollToFirstError: errors => {
            const offsets = Object.keys(errors).map(name => offsetsRef.current[name] ?? 0);
            if (offsets.length > 0) {
                const y = Math.min(...offsets) - Spacing.lg;
                scrollRef.current?.scrollTo({y, animated: !isMotionReduced});
            }
        }
    };
};
