const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'core'),
  testTimeout,
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/mutation/fastSuites.ts'],
  testEnvironment: require.resolve('./stopAtFirstFailure'),
};
