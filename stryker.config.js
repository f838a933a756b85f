module.exports = {
  mutate: [
    'src/domain/monitor/**/*.ts',
    'src/domain/geo/{boundary,plane,sphere}.ts',
    'src/domain/pulse.ts',
    'src/services/{sender,trainControl}.ts',
    'src/collar/fencesBle.ts',
  ],
  ignorePatterns: ['/android', '/ios', '/dist', '/build', '/test-results'],
  testRunner: 'jest',
  jest: {
    enableFindRelatedTests: false,
    configFile: '__tests__/mutation/jest.config.js',
  },
  concurrency: 2,
  // Generous, so that a busy machine cannot pass a survivor off as a timeout.
  timeoutMS: 20_000,
  maxTestRunnerReuse: 40,
  reporters: ['progress', 'clear-text', 'html', 'json'],
  clearTextReporter: { reportTests: false, logTests: false },
  thresholds: { high: 95, low: 90, break: 90 },
};
