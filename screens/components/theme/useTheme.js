import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors} from './colors';

const THEMES = {
    light: {colorScheme: 'light', colors: lightColors},
    dark: {colorScheme: 'dark', colors: darkColors}
};

export const useTheme = () => (useColorScheme() === 'dark' ? THEMES.dark : THEMES.light);

/** Builds one style sheet per colour scheme, and returns a hook that selects the current one. */
export const createThemedStyles = buildStyles => {
    const styleSheets = {
        light: StyleSheet.create(buildStyles(lightColors)),
        dark: StyleSheet.create(buildStyles(darkColors))
    };
    const useStyles = () => styleSheets[useTheme().colorScheme];
    return useStyles;
};
