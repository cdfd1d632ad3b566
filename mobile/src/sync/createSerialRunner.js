/** Returns `runInOrder(runOperation)`, which starts each operation after the previous one has settled. */
export function createSerialRunner() {
  let lastOperation = Promise.resolve();
  return function runInOrder(runOperation) {
    const result = lastOperation.then(() => runOperation());
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
