export const DEFAULT_LANGUAGE = 'en';

/** Each supported language's name in that language. */
export const LANGUAGE_NAMES = {
    en: 'English',
    cs: 'Čeština',
    de: 'Deutsch',
    es: 'Español',
    fr: 'Français',
    pl: 'Polski',
    ro: 'Română',
    sk: 'Slovenčina',
    ru: 'Русский',
    uk: 'Українська'
};

/** Returns the first supported language among BCP 47 languageTags. */
export const matchLanguage = languageTags =>
    languageTags.map(tag => tag.split('-')[0]).find(code => code in LANGUAGE_NAMES) ??
    DEFAULT_LANGUAGE;
