// Node has these APIs and React Native 0.86's Hermes does not. Without this, code that needs them
// would fail only on a phone.
const MISSING_APIS = [
    [global, ['FinalizationRegistry', 'structuredClone', 'TextDecoder']],
    [Array, ['fromAsync']],
    [Array.prototype, ['toSorted']],
    [Map, ['groupBy']],
    [Object, ['groupBy']],
    [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
    // formatToParts is missing on iOS only.
    [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
    [
        Intl,
        [
            'DisplayNames',
            'DurationFormat',
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
            'supportedValuesOf'
        ]
    ]
];

for (const [object, names] of MISSING_APIS) {
    names.forEach(name => delete object[name]);
}

require('../../polyfills');
