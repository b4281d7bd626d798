import {RefreshControl} from 'react-native';
import {useTheme} from '../theme';

// On Android, the scroll view passes itself to its refreshControl as children.
const ThemedRefreshControl = props => {
    const {colors} = useTheme();

    return (
        <RefreshControl
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surface}
            {...props}
        />
    );
};

export default ThemedRefreshControl;
