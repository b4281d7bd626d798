import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../components';

/** Darkens the top of its parent, so that the status bar's light icons show on a bright photo. */
const StatusBarScrim = () => {
    const {black} = useTheme().colors;
    const id = useId();
    return (
        <View aria-hidden style={styles.scrim}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={id} x2="0" y2="1">
                        <Stop offset="0" stopColor={black} stopOpacity={0.45} />
                        <Stop offset="1" stopColor={black} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${id})`} />
            </Svg>
        </View>
    );
};

const styles = StyleSheet.create({
    scrim: {position: 'absolute', inset: 0, pointerEvents: 'none'}
});

export default StatusBarScrim;
