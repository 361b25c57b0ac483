const MIN_MIDDLE_SCORE = 40;
const MIN_HIGH_SCORE = 70;

/** Returns the key of the reading for a 0–100 `score`: `low`, `middle` or `high`. */
export function getScoreLevel(score) {
  if (score < MIN_MIDDLE_SCORE) return 'low';
  return score < MIN_HIGH_SCORE ? 'middle' : 'high';
}

/** Returns the completed attempts among `summaries`, most recently completed first. */
export function listResults(summaries) {
  return summaries
    .filter(({ state }) => state === 'completed')
    .sort((left, right) => (left.completedAt < right.completedAt ? 1 : -1));
}

/** Returns the summary of the last result in the area of `attempt` that was completed before it. */
export function findPreviousResult(summaries, attempt) {
  return listResults(
    summaries.filter(({ area, completedAt }) => area === attempt.area && completedAt < attempt.completedAt),
  )[0];
}

/** Returns `{id, score, level, name, reading}` for each subscale of a completed attempt, highest first. */
export function describeSubscales({ subscaleScores }, bank) {
  return Object.entries(bank.subscales)
    .map(([id, { name, readings }]) => {
      const score = subscaleScores[id];
      const level = getScoreLevel(score);
      return { id, score, level, name, reading: readings[level] };
    })
    .sort((left, right) => right.score - left.score);
}
