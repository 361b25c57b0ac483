export function summarizeSession({ kind, state, durationSec, intensityBefore, intensityAfter, reviewDate }) {
  return { kind, state, durationSec, intensityBefore, intensityAfter, reviewDate };
}
