export function summarizeAttempt({ area, state, total, completedAt }) {
  return { area, state, total, completedAt };
}
