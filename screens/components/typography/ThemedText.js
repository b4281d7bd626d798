import {Text} from 'react-native';
import {Fonts, TextSizes, useTheme} from '../theme';

/** size, weight and color are keys of TextSizes, Fonts and the theme's colours. */
const ThemedText = ({size, weight = 'medium', color = 'textPrimary', align, style, ...props}) => {
    const {colors} = useTheme();
    return (
        <Text
            style={[
                TextSizes[size],
                Fonts[weight],
                {color: colors[color], textAlign: align},
                style
            ]}
            {...props}
        />
    );
};

export default ThemedText;
