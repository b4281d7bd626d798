import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {fitPhoto, IDENTITY_TRANSFORM} from '../zoomTransform';
import ProgressivePhoto from './ProgressivePhoto';

/** One page of the photo viewer. viewer is the result of usePhotoViewer. */
const PhotoPage = ({photo, index, viewer, onLoadResult}) => {
    const {frame, pagePosition, transform} = viewer;
    const isCurrent = index === viewer.index;
    const pageStyle = useAnimatedStyle(() => ({
        transform: [{translateX: (index - pagePosition.get()) * frame.width}]
    }));
    const zoomStyle = useAnimatedStyle(() => {
        const {scale, x, y} = isCurrent ? transform.get() : IDENTITY_TRANSFORM;
        return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    });
    const handleLoad = useCallback(
        () => onLoadResult({index, hasFailed: false}),
        [index, onLoadResult]
    );
    const handleError = useCallback(
        () => onLoadResult({index, hasFailed: true}),
        [index, onLoadResult]
    );

    return (
        <Animated.View style={[styles.page, pageStyle]}>
            <Animated.View testID={`photo-page-${index}`} style={zoomStyle}>
                <ProgressivePhoto
                    photo={photo}
                    style={fitPhoto(photo, frame)}
                    onLoad={handleLoad}
                    onError={handleError}
                />
            </Animated.View>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    page: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden'
    }
});

export default PhotoPage;
