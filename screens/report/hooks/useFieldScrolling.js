import {useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {ControlSize, Spacing} from '../../components';

// A field's layout predates the error message that is about to appear beneath it.
const ERROR_MESSAGE_HEIGHT = ControlSize.touchTarget;

/**
 * Scrolls invalid fields into view, and the note when the keyboard shrinks the viewport.
 * The fields must be direct children of the ScrollLayout that receives scrollProps.
 */
export const useFieldScrolling = () => {
    const isMotionReduced = useReducedMotion();
    const scrollRef = useRef(null);
    const noteInputRef = useRef(null);
    const viewportHeightRef = useRef(Infinity);
    const fieldLayoutsRef = useRef({});

    const scrollToTopmostField = fieldNames => {
        const [layout] = fieldNames
            .flatMap(fieldName => fieldLayoutsRef.current[fieldName] ?? [])
            .sort((first, second) => first.y - second.y);
        if (layout) {
            // Of a field that is taller than the viewport, show the end with the message.
            const messageEndY = layout.y + layout.height + ERROR_MESSAGE_HEIGHT;
            const y = Math.max(layout.y - Spacing.lg, messageEndY - viewportHeightRef.current);
            scrollRef.current?.scrollTo({y, animated: !isMotionReduced});
        }
    };

    const handleViewportLayout = event => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        if (noteInputRef.current?.isFocused()) {
            scrollToTopmostField(['note']);
        }
    };

    return {
        scrollProps: {ref: scrollRef, onLayout: handleViewportLayout},
        noteInputRef,
        saveFieldLayout: (fieldName, event) => {
            fieldLayoutsRef.current[fieldName] = event.nativeEvent.layout;
        },
        scrollToTopmostField
    };
};
