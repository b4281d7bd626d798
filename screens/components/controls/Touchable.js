import {Pressable, StyleSheet} from 'react-native';
import {Opacity} from '../theme';

/** A Pressable with a role and a pressed state. */
const Touchable = ({role = 'button', style, ...props}) => (
    <Pressable role={role} style={({pressed}) => [style, pressed && styles.pressed]} {...props} />
);

const styles = StyleSheet.create({
    pressed: {opacity: Opacity.pressed}
});

export default Touchable;
