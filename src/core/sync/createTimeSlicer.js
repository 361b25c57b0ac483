const SLICE_DURATION_MS = 8;

/** Returns `yieldToUi()`, which lets touches and frames run once the current time slice is used up. */
export function createTimeSlicer() {
  let sliceStartMs = performance.now();
  return async function yieldToUi() {
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = performance.now();
  };
}
