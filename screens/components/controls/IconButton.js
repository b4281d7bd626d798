import {Icon} from '../graphics';
import {ControlSize, createThemedStyles, IconSize, Radius, Shadow} from '../theme';
import Touchable from './Touchable';

/** label is the accessible name. isFloating draws a round surface, for use over a map or photo. */
const IconButton = ({icon, label, color, isFloating, style, ...props}) => {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            style={[styles.button, isFloating && styles.floating, style]}
            {...props}>
            <Icon name={icon} size={IconSize.lg} color={color} />
        </Touchable>
    );
};

const useStyles = createThemedStyles(colors => ({
    button: {
        width: ControlSize.touchTarget,
        height: ControlSize.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Radius.pill
    },
    floating: {
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.surfaceOutline,
        boxShadow: Shadow.floating
    }
}));

export default IconButton;
