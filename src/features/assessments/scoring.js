import { getScoreLevel } from '../../core/assessments/results';
import { MAX_ANSWER, MIN_ANSWER } from './areas';
import questionCatalog from './questionCatalog.json';

/** Maps item scores to 0–100. Dividing before multiplying would round a sum of 89 to 57 instead of 58. */
function normalizeScores(itemScores) {
  const sum = itemScores.reduce((total, score) => total + score, 0);
  const itemCount = itemScores.length;
  return Math.round(((sum - itemCount * MIN_ANSWER) * 100) / (itemCount * (MAX_ANSWER - MIN_ANSWER)));
}

function listItemScores(subscale, { questionIds, answers }) {
  return questionIds.flatMap((id, index) => {
    if (!subscale.questionIds.includes(id)) return [];
    return subscale.reversedIds.includes(id) ? MIN_ANSWER + MAX_ANSWER - answers[index] : answers[index];
  });
}

/**
 * Returns `[{kind, subscaleId}]` for the two lowest subscales, and for the third lowest if it is low.
 * Each subscale gets the first of its tool kinds that a lower one has not taken. Ties keep catalog order.
 */
export function recommendTools(area, subscaleScores) {
  const subscales = [...questionCatalog[area]].sort(
    (left, right) => subscaleScores[left.id] - subscaleScores[right.id],
  );
  const toolCount = getScoreLevel(subscaleScores[subscales[2].id]) === 'low' ? 3 : 2;
  const recommendations = [];
  for (const { id, toolKinds } of subscales.slice(0, toolCount)) {
    const takenKinds = recommendations.map(({ kind }) => kind);
    recommendations.push({ kind: toolKinds.find((kind) => !takenKinds.includes(kind)), subscaleId: id });
  }
  return recommendations;
}

/** Returns `{total, subscaleScores, recommendedToolKinds}` for an attempt with every question answered. */
export function scoreAttempt(attempt) {
  const subscales = questionCatalog[attempt.area];
  const itemScores = subscales.map((subscale) => listItemScores(subscale, attempt));
  const subscaleScores = Object.fromEntries(
    subscales.map(({ id }, index) => [id, normalizeScores(itemScores[index])]),
  );
  return {
    total: normalizeScores(itemScores.flat()),
    subscaleScores,
    recommendedToolKinds: recommendTools(attempt.area, subscaleScores).map(({ kind }) => kind),
  };
}
