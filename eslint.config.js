const reactNative = require('@react-native/eslint-config/flat');
const typescript = require('typescript-eslint');

const TYPED = ['{src,web,cli,harness,bench,scripts}/**/*.{ts,tsx}'];
const NOT_ON_HERMES = 'Hermes lacks it, and Node hides that.';

module.exports = [
  {
    ignores: [
      '{dist,build,android,ios,coverage,reports,test-results,.stryker-tmp}/',
      '**/*.generated.js',
    ],
  },
  ...reactNative,
  // `void` marks a promise that is deliberately not awaited.
  { rules: { 'no-void': 'off' } },
  {
    files: TYPED,
    languageOptions: { parserOptions: { projectService: true } },
    rules: Object.assign(
      {},
      ...typescript.configs.recommendedTypeChecked.map(config => config.rules),
    ),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'TextDecoder', 'structuredClone'].map(name => ({
          name,
          message: NOT_ON_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_ON_HERMES },
        {
          object: 'Intl',
          property: 'RelativeTimeFormat',
          message: NOT_ON_HERMES,
        },
      ],
    },
  },
];
