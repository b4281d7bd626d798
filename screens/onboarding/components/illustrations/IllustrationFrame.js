import {View} from 'react-native';
import Svg from 'react-native-svg';
import {createThemedStyles, Icon, IconSize, Radius, Shadow} from '../../../components';

const CANVAS_SIZE = 300;
const ICON_CIRCLE_SIZE = 72;

/** Puts the top left corner of its children at (x, y) of the canvas. */
export const Overlay = ({x, y, children}) => {
    const styles = useStyles();
    return <View style={[styles.overlay, {left: x, top: y}]}>{children}</View>;
};

/** A round picture on a canvas of 300 x 300, scaled to size. scene is SVG; children are Overlays. */
export const IllustrationFrame = ({size, icon, scene, children}) => {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.container, {width: size, height: size}]}>
            <View style={[styles.canvas, {transform: [{scale: size / CANVAS_SIZE}]}]}>
                <View style={styles.scene}>
                    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
                        {scene}
                    </Svg>
                </View>
                {children}
                <View style={styles.iconCircle}>
                    <Icon name={icon} size={IconSize.xl} color="onPrimary" />
                </View>
            </View>
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    container: {alignItems: 'center', justifyContent: 'center'},
    canvas: {
        width: CANVAS_SIZE,
        height: CANVAS_SIZE,
        padding: 8,
        borderRadius: Radius.pill,
        backgroundColor: colors.surfaceOutline
    },
    scene: {flex: 1, borderRadius: Radius.pill, overflow: 'hidden'},
    overlay: {position: 'absolute'},
    iconCircle: {
        position: 'absolute',
        right: 0,
        bottom: 10,
        width: ICON_CIRCLE_SIZE,
        height: ICON_CIRCLE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radius.pill,
        backgroundColor: colors.primary,
        boxShadow: Shadow.floating
    }
}));
