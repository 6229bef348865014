// Node has these built-ins and Hermes does not, so code that needs one must fail here too.
const MISSING_INTL_NAMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of MISSING_INTL_NAMES) delete Intl[name];
