import {View} from 'react-native';
import {createThemedStyles, Radius, Shadow} from '../theme';

const Card = ({style, ...props}) => {
    const styles = useStyles();
    return <View style={[styles.card, style]} {...props} />;
};

const useStyles = createThemedStyles(colors => ({
    card: {backgroundColor: colors.surface, borderRadius: Radius.card, boxShadow: Shadow.card}
}));

export default Card;
