import fs from 'node:fs';
import path from 'node:path';
import {translations} from '../../assets/langs';
import {LANGUAGE_NAMES} from '../../utils/languages';

const SOURCE_DIRECTORIES = ['hooks', 'routes', 'runtime', 'screens', 'utils'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenEntries = (value, key) =>
    typeof value === 'string'
        ? [[key, value]]
        : Object.entries(value).flatMap(([name, child]) =>
              flattenEntries(child, key ? `${key}.${name}` : name)
          );

const getTexts = language => Object.fromEntries(flattenEntries(translations[language]));

const listPlaceholders = text => [...new Set(text.match(/{{.+?}}/g))].sort();

const englishTexts = getTexts('en');

const listExpectedKeys = language => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const keys = Object.keys(englishTexts).flatMap(key =>
        pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
    );
    return [...new Set(keys)].sort();
};

/** Returns a pattern for each dotted string in the source; a ${...} matches one key segment. */
const listKeyPatterns = () =>
    SOURCE_DIRECTORIES.flatMap(directory =>
        fs
            .readdirSync(directory, {recursive: true})
            .filter(fileName => fileName.endsWith('.js'))
            .map(fileName => fs.readFileSync(path.join(directory, fileName), 'utf8'))
            .flatMap(source => [...source.matchAll(/['`](\w+(?:\.(?:\w+|\${[^}]+}))+)['`]/g)])
            .map(([, key]) => new RegExp(`^${key.replace(/\${[^}]+}/g, '\\w+')}(\\.\\d+)?$`))
    );

describe.each(Object.keys(LANGUAGE_NAMES))('%s', language => {
    it('has every key, in each of its CLDR plural forms', () => {
        expect(Object.keys(getTexts(language)).sort()).toEqual(listExpectedKeys(language));
    });

    it('has the placeholders of the English text', () => {
        const mismatches = Object.entries(getTexts(language)).filter(([key, text]) => {
            const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
            return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
        });

        expect(mismatches).toEqual([]);
    });
});

it('has no key that the source does not use', () => {
    const patterns = listKeyPatterns();

    const unusedKeys = Object.keys(englishTexts).filter(
        key => !patterns.some(pattern => pattern.test(key.replace(PLURAL_SUFFIX, '')))
    );

    expect(unusedKeys).toEqual([]);
});
