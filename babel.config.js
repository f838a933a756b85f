const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod needs it, and the worklets plugin must come last.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: file => Boolean(file?.endsWith('phoneConfig.ts')),
      plugins: [
        [
          'module:react-native-dotenv',
          // `safe` ignores a variable that only the shell sets, which the native builds would not see.
          { path: path.join(__dirname, '.env'), safe: true, quiet: true },
        ],
      ],
    },
  ],
};
