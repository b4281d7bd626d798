import {createThemedStyles, Shadow} from '../../components';

const useStyles = createThemedStyles(colors => ({
    floating: {
        backgroundColor: colors.surface,
        // An outline, unlike a border, leaves the height of 48-point controls unchanged.
        outlineWidth: 1,
        outlineStyle: 'solid',
        outlineOffset: -1,
        outlineColor: colors.surfaceOutline,
        boxShadow: Shadow.floating
    }
}));

/** The style of a surface that floats above the map. */
export const useFloatingStyle = () => useStyles().floating;
