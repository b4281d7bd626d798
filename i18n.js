import {createInstance} from 'i18next';
import {resources} from './assets/langs';
import {DEFAULT_LANGUAGE} from './utils/languages';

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
