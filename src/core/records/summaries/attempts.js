export function summarizeAttempt({ area, state, total, completedAt, answers = [] }) {
  return { area, state, total, completedAt, answerCount: answers.length };
}
