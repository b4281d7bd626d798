import {View} from 'react-native';
import {Divider} from '../graphics';
import {createThemedStyles, Radius, Spacing} from '../theme';

/** One row of a virtualised list. Consecutive segments join to look like a single card. */
const CardSegment = ({isFirst, isLast, children}) => {
    const styles = useStyles();
    return (
        <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <Divider />}
            {children}
        </View>
    );
};

// An outline replaces Card's shadow, which would show at every seam.
const useStyles = createThemedStyles(colors => ({
    segment: {
        marginHorizontal: Spacing.lg,
        backgroundColor: colors.surface,
        borderColor: colors.surfaceMuted,
        borderLeftWidth: 1,
        borderRightWidth: 1
    },
    first: {
        borderTopWidth: 1,
        borderTopLeftRadius: Radius.card,
        borderTopRightRadius: Radius.card
    },
    last: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: Radius.card,
        borderBottomRightRadius: Radius.card
    }
}));

export default CardSegment;
