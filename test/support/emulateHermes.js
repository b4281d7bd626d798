// Node has these APIs and Hermes does not. Without this, code that needs them would fail only
// on a phone.
for (const name of [
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter'
]) {
    delete Intl[name];
}

require('../../polyfills');
