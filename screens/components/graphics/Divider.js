import {View} from 'react-native';
import {createThemedStyles, Spacing} from '../theme';

const Divider = () => {
    const styles = useStyles();
    return <View style={styles.divider} />;
};

const useStyles = createThemedStyles(colors => ({
    divider: {height: 1, marginHorizontal: Spacing.md, backgroundColor: colors.border}
}));

export default Divider;
