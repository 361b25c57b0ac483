import { parseLockMode, shouldLockOnForeground } from '../../../src/core/lock/lockRules';

test.each([
  [null, 'off'],
  ['afterOneMinute', 'afterOneMinute'],
  ['immediately', 'immediately'],
  ['corrupt', 'immediately'],
])('parses the stored value %p as %s', (storedValue, expectedMode) => {
  expect(parseLockMode(storedValue)).toBe(expectedMode);
});

test.each([
  ['just under one minute', 59_999, 59_999, false],
  ['exactly one minute', 60_000, 60_000, true],
  ['device sleep, which stops the monotonic clock', 600_000, 2000, true],
  ['a clock set to before the background event', -1, 500, true],
  ['a clock set back by less than the elapsed time', 5000, 40_000, true],
  ['a network time correction', 9500, 10_000, false],
])('decides on foreground after %s', (_description, wallElapsedMs, monotonicElapsedMs, expected) => {
  expect(shouldLockOnForeground({ mode: 'afterOneMinute', wallElapsedMs, monotonicElapsedMs })).toBe(
    expected,
  );
});
