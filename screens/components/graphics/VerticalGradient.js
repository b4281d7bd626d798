import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent. top and bottom are {color, opacity?}. */
const VerticalGradient = ({top, bottom}) => {
    const gradientId = useId();

    return (
        <View aria-hidden style={styles.gradient}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={top.color} stopOpacity={top.opacity ?? 1} />
                        <Stop
                            offset="1"
                            stopColor={bottom.color}
                            stopOpacity={bottom.opacity ?? 1}
                        />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
};

const styles = StyleSheet.create({
    gradient: {position: 'absolute', inset: 0, pointerEvents: 'none'}
});

export default VerticalGradient;
