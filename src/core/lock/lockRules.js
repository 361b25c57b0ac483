/** The values of the SecureStore key `lock`, which is absent while the mode is `off`. */
export const LOCK_DELAYS = ['afterOneMinute', 'immediately'];

const BACKGROUND_TIMEOUT_MS = 60_000;
// Network time corrections move the wall clock by less than this.
const CLOCK_TOLERANCE_MS = 2000;

/** Returns `off` or one of `LOCK_DELAYS`. An unknown `storedValue` gives the strictest mode. */
export function parseLockMode(storedValue) {
  if (storedValue === null) return 'off';
  return LOCK_DELAYS.includes(storedValue) ? storedValue : 'immediately';
}

/** On Android, system UI that the app opens sends the app to the background. */
export function shouldLockOnBackground({ mode, isSystemUiOpen }) {
  return mode === 'immediately' && !isSystemUiOpen;
}

/**
 * Both durations measure the time in the background. The wall clock can be set, and the monotonic clock
 * stops while the device sleeps, so neither is sufficient alone.
 */
export function shouldLockOnForeground({ mode, wallElapsedMs, monotonicElapsedMs }) {
  if (mode === 'off') return false;
  const isClockSetBack = wallElapsedMs < 0 || monotonicElapsedMs - wallElapsedMs > CLOCK_TOLERANCE_MS;
  return isClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS;
}
