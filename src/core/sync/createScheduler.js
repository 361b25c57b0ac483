export const BASE_RETRY_DELAY_MS = 4000;
export const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Exponential backoff with jitter, added to the server's `Retry-After`. `randomValue` is in [0, 1). */
export function getRetryDelayMs(failureCount, retryAfterSeconds, randomValue) {
  if (retryAfterSeconds) return retryAfterSeconds * 1000 + randomValue * BASE_RETRY_DELAY_MS;
  const ceilingMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (ceilingMs * (1 + randomValue)) / 2;
}

/** Calls `task` on request, never twice at once, and retries it until it succeeds or `closeSignal` aborts. */
export function createScheduler(task, closeSignal) {
  let timer = null;
  let activeRun = null;
  let isRerunRequested = false;
  let isRateLimited = false;
  let failureCount = 0;

  function clearTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function setTimer(delayMs) {
    clearTimer();
    if (!closeSignal.aborted) timer = setTimeout(runNow, delayMs);
  }

  function finishRun(error) {
    activeRun = null;
    if (error && error.code !== 'cancelled') {
      failureCount += 1;
      isRateLimited = Boolean(error.retryAfterSeconds);
      setTimer(getRetryDelayMs(failureCount, error.retryAfterSeconds, Math.random()));
      return;
    }
    failureCount = 0;
    if (isRerunRequested) setTimer(0);
  }

  /** Runs at once, or again after the active run. Resolves when that run has ended, and never rejects. */
  function runNow() {
    clearTimer();
    isRateLimited = false;
    isRerunRequested = Boolean(activeRun);
    activeRun ??= task().then(() => finishRun(null), finishRun);
    return activeRun;
  }

  closeSignal.addEventListener('abort', clearTimer);

  return {
    runNow,

    /** Runs after `delayMs`, unless a run or a retry is already scheduled. */
    scheduleRun(delayMs) {
      if (timer === null) setTimer(delayMs);
    },

    /** Skips the backoff, but not a `Retry-After`. */
    expediteRun() {
      if (isRateLimited) return;
      failureCount = 0;
      setTimer(0);
    },
  };
}
