const MESSAGE = 'Hermes does not implement this API; tests run on Node and would not reveal that.';

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
};

const MISSING_METHODS = ['toSorted', 'formatRange', 'formatToParts'];

/** Iterator helpers need no rule: the `lib` setting in tsconfig.base.json does not declare them. */
export const hermesConfig = {
  files: ['apps/mobile/src/**', 'packages/core/src/**'],
  rules: {
    'no-restricted-globals': ['error', { name: 'crypto', message: MESSAGE }],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map((property) => ({ property, message: MESSAGE })),
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message: MESSAGE })),
      ),
    ],
  },
};
