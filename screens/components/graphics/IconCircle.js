import {StyleSheet, View} from 'react-native';
import {Radius, Tones, useTheme} from '../theme';
import Icon from './Icon';

const IconCircle = ({icon, tone = 'success', size = 40, style}) => {
    const {colors} = useTheme();
    const {color, background} = Tones[tone];
    return (
        <View
            style={[
                styles.circle,
                {width: size, height: size, backgroundColor: colors[background]},
                style
            ]}>
            <Icon name={icon} size={size / 2} color={color} />
        </View>
    );
};

const styles = StyleSheet.create({
    circle: {alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill}
});

export default IconCircle;
