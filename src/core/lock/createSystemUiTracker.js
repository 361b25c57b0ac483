const LAUNCH_GRACE_MS = 1000;

/** Tracks whether a background state is caused by system UI that the app opened. */
export function createSystemUiTracker() {
  let activeTaskCount = 0;
  let graceDeadline = 0;

  return {
    /**
     * Pass `resolvesAtLaunch` for a task that resolves as Android launches its UI, before the app goes to
     * the background, such as sharing text.
     */
    async runTask(task, { resolvesAtLaunch = false } = {}) {
      if (resolvesAtLaunch) graceDeadline = performance.now() + LAUNCH_GRACE_MS;
      activeTaskCount += 1;
      try {
        return await task();
      } finally {
        activeTaskCount -= 1;
      }
    },

    isOpen: () => activeTaskCount > 0 || performance.now() < graceDeadline,

    endGracePeriod() {
      graceDeadline = 0;
    },
  };
}
