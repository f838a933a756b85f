module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod needs it, and the worklets plugin must come last.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
