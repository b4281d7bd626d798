import {Image, StyleSheet, View} from 'react-native';
import {useIsOnline, useServices} from '../../../hooks';
import {Icon, IconSize} from '../../components';

/** A decorative photo. Its thumbnail, which is usually cached, shows until the full size loads. */
const ProgressivePhoto = ({photo, style, onLoad, onError}) => {
    const {config} = useServices();
    const isOnline = useIsOnline();
    return (
        <View aria-hidden style={[styles.frame, style]}>
            <Icon name="image-outline" size={IconSize.hero} color="controlBorder" />
            <Image
                source={{uri: config.apiUrl + photo.thumbnailUrl}}
                style={StyleSheet.absoluteFill}
            />
            {/* Image never repeats a failed request, so the key remounts it after a reconnect. */}
            <Image
                key={isOnline}
                testID="full-photo"
                source={{uri: config.apiUrl + photo.url}}
                onLoad={onLoad}
                onError={onError}
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center'}
});

export default ProgressivePhoto;
