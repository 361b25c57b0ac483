// Android's share call resolves as the share sheet is launched, before the app goes to the background.
const LAUNCH_GRACE_MS = 1000;

/** Tracks whether a background state is caused by system UI that the app opened. */
export function createSystemUiTracker() {
  let activeTaskCount = 0;
  let foregroundExitCount = 0;
  let graceDeadline = 0;

  return {
    async runTask(task) {
      const initialExitCount = foregroundExitCount;
      activeTaskCount += 1;
      try {
        return await task();
      } finally {
        activeTaskCount -= 1;
        if (foregroundExitCount === initialExitCount) graceDeadline = performance.now() + LAUNCH_GRACE_MS;
      }
    },

    isOpen: () => activeTaskCount > 0 || performance.now() < graceDeadline,

    recordForegroundExit() {
      foregroundExitCount += 1;
    },

    endGracePeriod() {
      graceDeadline = 0;
    },
  };
}
