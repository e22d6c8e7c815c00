/** Returns a function that runs operations one at a time, in call order, also after a rejection. */
export function createSerialQueue(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
}
