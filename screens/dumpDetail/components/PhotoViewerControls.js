import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Opacity} from '../../components';

const ZOOM_STEP = 2;

const ControlButton = props => (
    <IconButton color="white" style={props.disabled && styles.disabled} {...props} />
);

/** A button for everything that the gestures do. viewer is the result of usePhotoViewer. */
const PhotoViewerControls = ({viewer, photoCount}) => {
    const {t} = useTranslation();
    return (
        <View style={styles.row}>
            <ControlButton
                icon="chevron-back"
                label={t('dumpDetail.viewer.previous')}
                disabled={viewer.index === 0}
                onPress={viewer.showPrevious}
            />
            <ControlButton
                icon="material:magnify-minus-outline"
                label={t('dumpDetail.viewer.zoomOut')}
                onPress={() => viewer.zoomAtCenter(1 / ZOOM_STEP)}
            />
            <ControlButton
                icon="material:magnify-plus-outline"
                label={t('dumpDetail.viewer.zoomIn')}
                onPress={() => viewer.zoomAtCenter(ZOOM_STEP)}
            />
            <ControlButton
                icon="chevron-forward"
                label={t('dumpDetail.viewer.next')}
                disabled={viewer.index === photoCount - 1}
                onPress={viewer.showNext}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', justifyContent: 'space-between'},
    disabled: {opacity: Opacity.disabled}
});

export default PhotoViewerControls;
