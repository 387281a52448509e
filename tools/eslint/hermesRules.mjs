// Node has these features and Hermes does not, so no test would notice their use.
const message = 'Hermes does not implement this.';

const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'process',
  'structuredClone',
  'TextDecoder',
  'window',
];

const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'AbortSignal' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
];

export const hermesRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message })),
  ],
  'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message }],
};
