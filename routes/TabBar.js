import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsLargeText} from '../hooks';
import {
    ControlSize,
    createThemedStyles,
    Icon,
    IconSize,
    LabelText,
    MaxFontScale,
    Spacing,
    Touchable
} from '../screens/components';

const TAB_ICONS = {
    Map: 'map',
    DumpList: 'list',
    Activity: 'time',
    Badges: 'ribbon',
    Settings: 'settings'
};

// Tabs take the width of their labels; five equal columns would cut long translations.
const TabBar = ({state, navigation, insets}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const isLargeText = useIsLargeText();

    const handlePress = route => {
        navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
        navigation.navigate(route.name);
    };

    return (
        <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
            {state.routes.map((route, index) => {
                const isSelected = index === state.index;
                const color = isSelected ? 'primary' : 'textSecondary';
                const icon = TAB_ICONS[route.name];
                const label = t(`tabs.${route.name}`);
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-label={label}
                        aria-selected={isSelected}
                        accessibilityShowsLargeContentViewer={isLargeText}
                        accessibilityLargeContentTitle={label}
                        onPress={() => handlePress(route)}
                        style={styles.tab}>
                        <Icon
                            name={isSelected ? icon : `${icon}-outline`}
                            size={IconSize.lg}
                            color={color}
                        />
                        <LabelText
                            color={color}
                            numberOfLines={1}
                            maxFontSizeMultiplier={MaxFontScale.tab}>
                            {label}
                        </LabelText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const useStyles = createThemedStyles(colors => ({
    bar: {
        flexDirection: 'row',
        paddingHorizontal: Spacing.xs,
        backgroundColor: colors.surface,
        borderTopWidth: 1,
        borderTopColor: colors.border
    },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: ControlSize.touchTarget,
        alignItems: 'center',
        gap: Spacing.xxs,
        paddingTop: Spacing.sm,
        paddingBottom: Spacing.xs
    }
}));

export default TabBar;
