import {createInstance} from 'i18next';
import {translations} from './assets/langs';
import {DEFAULT_LANGUAGE} from './utils/languages';

const resources = Object.fromEntries(
    Object.entries(translations).map(([language, translation]) => [language, {translation}])
);

export const createI18n = language => {
    const i18n = createInstance();
    i18n.init({
        resources,
        lng: language,
        fallbackLng: DEFAULT_LANGUAGE,
        initAsync: false,
        // React Native renders strings as text, so HTML escaping would show entities.
        interpolation: {escapeValue: false}
    });
    return i18n;
};
