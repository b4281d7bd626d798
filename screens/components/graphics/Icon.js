import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {IconSize, useTheme} from '../theme';

const MATERIAL_PREFIX = 'material:';

/** A decorative glyph. name is an Ionicons name, or 'material:' and a Material Design name. */
const Icon = ({name, size = IconSize.md, color = 'textPrimary', style}) => {
    const {colors} = useTheme();
    const IconSet = name.startsWith(MATERIAL_PREFIX) ? MaterialDesignIcons : Ionicons;
    return (
        <IconSet
            aria-hidden
            name={name.replace(MATERIAL_PREFIX, '')}
            size={size}
            color={colors[color]}
            style={style}
        />
    );
};

export default Icon;
