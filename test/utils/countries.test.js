import {getCountryName, listCountries, searchCountries} from '../../utils/countries';
import {LANGUAGE_NAMES} from '../../utils/languages';

const listCodes = countries => countries.map(country => country.code);

it.each(Object.keys(LANGUAGE_NAMES))('names all 250 countries in %s', language => {
    expect(listCountries(language).filter(country => country.name)).toHaveLength(250);
});

it.each([
    ['CN', 'en', 'China'],
    ['CZ', 'de', 'Tschechien'],
    ['GB', 'en', 'United Kingdom']
])('uses the common name of %s in %s', (code, language, expectedName) => {
    expect(getCountryName(code, language)).toBe(expectedName);
});

it("sorts by the language's alphabet", () => {
    const codes = listCodes(listCountries('de'));

    expect(codes.slice(0, 2)).toEqual(['AF', 'EG']);
});

it.each([
    ['upper case', 'en', 'SLOVAKIA', 'SK'],
    ['stray spaces', 'en', '  united   kingdom ', 'GB'],
    ['missing diacritics', 'sk', 'rakusko', 'AT'],
    ['l for ł', 'pl', 'lotwa', 'LV'],
    ['a typographic apostrophe', 'fr', 'Côte d’Ivoire', 'CI'],
    ['Cyrillic', 'uk', 'україна', 'UA'],
    ['the English name', 'de', 'hungary', 'HU'],
    ['an alias', 'en', 'uk', 'GB'],
    ['a code', 'en', 'de', 'DE'],
    ['a later word', 'en', 'herzegovina', 'BA']
])('ranks the country first for %s', (_, language, searchText, expectedCode) => {
    const [firstMatch] = searchCountries(listCountries(language), searchText);

    expect(firstMatch.code).toBe(expectedCode);
});

it('returns every country for a blank search', () => {
    const countries = listCountries('en');

    expect(searchCountries(countries, ' ')).toEqual(countries);
});
