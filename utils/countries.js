import cs from 'i18n-iso-countries/langs/cs.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import pl from 'i18n-iso-countries/langs/pl.json';
import ro from 'i18n-iso-countries/langs/ro.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import sk from 'i18n-iso-countries/langs/sk.json';
import uk from 'i18n-iso-countries/langs/uk.json';

// Hermes has no Intl.DisplayNames. Each file maps a code to one name or to an array of names.
const LANGUAGE_FILES = {cs, de, en, es, fr, pl, ro, ru, sk, uk};

// Their first name is the formal one, and nobody looks for China under "People's Republic".
const CODES_WITH_FORMAL_NAME = ['CN', 'CZ', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ'];

const listNames = (code, language) => [LANGUAGE_FILES[language].countries[code]].flat();

export const getCountryName = (code, language) => {
    const names = listNames(code, language);
    return CODES_WITH_FORMAL_NAME.includes(code)
        ? names.sort((first, second) => first.length - second.length)[0]
        : names[0];
};

const normalizeText = text =>
    text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[\s.,'’ʼ()-]/g, '')
        // NFD does not decompose these letters.
        .replace(/ł/g, 'l')
        .replace(/ß/g, 'ss');

/** @returns {{code: string, name: string, searchTerms: string[]}[]} In alphabetical order. */
export const listCountries = language => {
    const collator = new Intl.Collator(language);
    return Object.keys(en.countries)
        .map(code => ({
            code,
            name: getCountryName(code, language),
            searchTerms: [code, ...listNames(code, language), ...listNames(code, 'en')].map(
                normalizeText
            )
        }))
        .sort((first, second) => collator.compare(first.name, second.name));
};

/** Returns the exact matches, then the prefix matches, then the other substring matches. */
export const searchCountries = (countries, searchText) => {
    const text = normalizeText(searchText);
    const filterByTerm = matchesTerm =>
        countries.filter(country => country.searchTerms.some(matchesTerm));
    return [
        ...new Set([
            ...filterByTerm(term => term === text),
            ...filterByTerm(term => term.startsWith(text)),
            ...filterByTerm(term => term.includes(text))
        ])
    ];
};
