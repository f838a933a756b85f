import { setImmediate } from 'node:timers';

/** Carries calls, answers and events between JavaScript and the stand-ins: in order, and never at once. */
export function createBridge(deviceEvents) {
  let inFlight = 0;

  function post(task) {
    inFlight++;
    setImmediate(() => {
      inFlight--;
      task();
    });
  }

  return {
    post,
    emit: (name, body) => post(() => deviceEvents.emit(name, body)),

    /** Each body takes its promise, then the call's arguments. */
    promiseMethods: bodies =>
      Object.fromEntries(
        Object.entries(bodies).map(([name, body]) => [
          name,
          jest.fn(
            (...args) =>
              new Promise((resolve, reject) => {
                const promise = {
                  resolve: value => post(() => resolve(value)),
                  reject: message => post(() => reject(new Error(message))),
                };
                post(() => body(promise, ...args));
              }),
          ),
        ]),
      ),

    voidMethods: bodies =>
      Object.fromEntries(
        Object.entries(bodies).map(([name, body]) => [
          name,
          jest.fn((...args) => post(() => body(...args))),
        ]),
      ),

    /** Waits until nothing is on its way. It runs no timer. */
    async settle() {
      do {
        await new Promise(resolve => setImmediate(resolve));
      } while (inFlight > 0);
    },
  };
}

export const EVENT_SOURCE = { addListener() {}, removeListeners() {} };
