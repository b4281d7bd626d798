import {useIsFocused} from '@react-navigation/native';
import {StatusBar, View} from 'react-native';
import {createThemedStyles, useTheme} from '../theme';

/** The root of a screen. hasDarkTop, implied by a header, makes the status bar's icons light. */
const Screen = ({header, hasDarkTop = Boolean(header), style, children}) => {
    const styles = useStyles();
    const isFocused = useIsFocused();
    const {colorScheme} = useTheme();
    const barStyle = hasDarkTop || colorScheme === 'dark' ? 'light-content' : 'dark-content';
    return (
        <View style={[styles.screen, style]}>
            {isFocused && <StatusBar barStyle={barStyle} />}
            {header}
            {children}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    screen: {flex: 1, backgroundColor: colors.background}
}));

export default Screen;
