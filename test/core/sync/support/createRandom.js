/** A seeded generator (mulberry32), so that a failing simulation can be replayed. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  const getInteger = (upperBound) => Math.floor(getFraction() * upperBound);

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
    /** Interleaves concurrent work by microtasks alone, which keeps a run deterministic. */
    async skipMicrotasks(maxCount) {
      for (let count = getInteger(maxCount); count > 0; count -= 1) await null;
    },
  };
}
