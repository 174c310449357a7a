/** Lets concurrent callers with the same key share one run of an asynchronous task. */
export function createSingleFlight() {
  const promisesByKey = new Map();
  return {
    run(key, task) {
      if (!promisesByKey.has(key)) {
        const promise = task().finally(() => promisesByKey.delete(key));
        promisesByKey.set(key, promise);
      }
      return promisesByKey.get(key);
    },

    async waitUntilIdle() {
      while (promisesByKey.size > 0) await Promise.allSettled(promisesByKey.values());
    },
  };
}
