import {View} from 'react-native';
import {createThemedStyles, LabelText, MaxFontScale, Radius, Spacing} from '../../components';

/** A short text over a photo. style positions it. */
const PhotoLabel = ({style, children}) => {
    const styles = useStyles();
    return (
        <View style={[styles.label, style]}>
            <LabelText color="white" maxFontSizeMultiplier={MaxFontScale.bar}>
                {children}
            </LabelText>
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    label: {
        position: 'absolute',
        paddingHorizontal: Spacing.sm,
        paddingVertical: Spacing.xs,
        backgroundColor: colors.scrim,
        borderRadius: Radius.pill,
        pointerEvents: 'none'
    }
}));

export default PhotoLabel;
