import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../../../hooks';
import {selectIsThumbnailHidden} from '../../../reducers';
import {createThemedStyles, Radius} from '../theme';
import Icon from './Icon';

/**
 * A decorative square photo. Pass url, which is relative to the API's address, or localUri.
 * A placeholder glyph shows until the photo covers it.
 */
const Thumbnail = ({url, localUri, size, style}) => {
    const styles = useStyles();
    const {config} = useServices();
    const isHidden = useSelector(state => selectIsThumbnailHidden(state, url));
    const uri = url && !isHidden ? config.apiUrl + url : localUri;
    return (
        <View aria-hidden style={[styles.frame, {width: size, height: size}, style]}>
            <Icon name="image-outline" size={size / 3} color="controlBorder" />
            {uri && (
                <Image
                    testID="thumbnail"
                    source={{uri}}
                    resizeMethod="resize"
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surfaceMuted,
        borderRadius: Radius.field,
        overflow: 'hidden'
    }
}));

export default Thumbnail;
