const { TestEnvironment } = require('jest-environment-node');

/** One failure kills a mutant, but Jest cannot bail out within a file. */
module.exports = class extends TestEnvironment {
  hasFailed = false;

  handleTestEvent({ name, test }) {
    if (name === 'test_fn_failure') {
      this.hasFailed = true;
    } else if (name === 'test_start' && this.hasFailed) {
      test.mode = 'skip';
    }
  }
};
