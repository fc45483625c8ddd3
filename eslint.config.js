const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSort = require('eslint-plugin-simple-import-sort');

/** The directories of src/. Each may import only from those after it. */
const LAYERS = [
  'device',
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'store',
  'services',
  'theme',
  'types',
  'content',
  'domain',
  'assets',
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  ...['Segmenter', 'DisplayNames', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map(
    property => ({ object: 'Intl', property }),
  ),
];

function createImportRule(forbiddenLayers, extraPatterns = []) {
  const directories = [...forbiddenLayers, 'dev', 'test'].join('|');
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'date-fns', message: 'Import "date-fns/<name>": Metro does not tree-shake.' },
        ],
        patterns: [
          {
            regex: `^(\\.\\./|\\./src/)+(${directories})/`,
            message: 'Import only from lower layers.',
          },
          ...extraPatterns,
        ],
      },
    ],
  };
}

const REACT_PATTERN = { regex: '^react(-native)?$', message: 'src/domain must not use React.' };

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'test-results/'] },
  ...reactNativeConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] },
      ],
      'no-duplicate-imports': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,dev,bench,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder'].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  { files: ['App.tsx'], rules: createImportRule(['device']) },
  ...LAYERS.map((layer, index) => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: createImportRule(LAYERS.slice(0, index), layer === 'domain' ? [REACT_PATTERN] : []),
  })),
];
