/** Runs tasks one after another. Notifee's Android side uses a thread pool, where a dismissal can overtake its notice. */
export function createInOrder() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
