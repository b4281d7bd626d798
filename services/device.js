import {getVersion} from 'react-native-device-info';
import {getLocales, usesMetricSystem} from 'react-native-localize';

/** @returns {import('./types').Device} */
export const createDevice = () => ({
    appVersion: getVersion(),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    usesMetricSystem
});
