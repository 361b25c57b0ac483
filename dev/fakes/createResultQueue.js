/**
 * Queued results of a fake's asynchronous method. A queued Error is thrown, and a queued
 * promise keeps the call pending until it settles.
 */
export function createResultQueue() {
  const results = [];
  return {
    add(...newResults) {
      results.push(...newResults);
    },
    async takeNext(getDefaultResult) {
      const result = await (results.length > 0 ? results.shift() : getDefaultResult());
      if (result instanceof Error) throw result;
      return result;
    },
  };
}
