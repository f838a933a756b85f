// The preset replaces this JavaScript layer; these tests replace only the native module below it.
jest.unmock('react-native/Libraries/AppState/AppState');

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask', 'performance'],
  });
  performance.now = () => Date.now();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});
