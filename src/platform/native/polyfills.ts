// Hermes has neither the Intl.PluralRules that i18next needs nor the randomness that ids need.
import 'intl-pluralrules';
import 'react-native-get-random-values';
