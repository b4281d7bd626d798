// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import 'intl-pluralrules';
// React Native has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
