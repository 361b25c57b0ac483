import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/samples/attempts';
import { AREA_NAMES } from '../../../src/features/assessments/areas';
import { createAttempt } from '../../../src/features/assessments/attempts';
import questionCatalog from '../../../src/features/assessments/questionCatalog.json';
import { recommendTools, scoreAttempt } from '../../../src/features/assessments/scoring';

const REVERSED_IDS = Object.values(questionCatalog)
  .flat()
  .flatMap(({ reversedIds }) => reversedIds);

/** Returns an attempt whose answers give `itemScores` once the reversed ones are scored 8 − answer. */
function createScoredAttempt(itemScores, area = 'reasoning', seed = 1) {
  const attempt = createAttempt(area, [], createSeededRandom(seed));
  const answers = itemScores.map((score, index) =>
    REVERSED_IDS.includes(attempt.questionIds[index]) ? 8 - score : score,
  );
  return { ...attempt, answers };
}

function checkAttempts(check) {
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 7 }), { minLength: 20, maxLength: 20 }),
    fc.constantFrom(...AREA_NAMES),
    fc.integer({ min: 1, max: 1e6 }),
    (itemScores, area, seed) => {
      const attempt = createScoredAttempt(itemScores, area, seed);
      check({ attempt, itemScores, result: scoreAttempt(attempt) });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

test.each([
  [20, 0, Array(20).fill(1)],
  [89, 58, [...Array(9).fill(5), ...Array(11).fill(4)]],
  [140, 100, Array(20).fill(7)],
])('a sum of %i totals %i', (_sum, expectedTotal, itemScores) => {
  expect(scoreAttempt(createScoredAttempt(itemScores)).total).toBe(expectedTotal);
});

test('agreeing strongly with everything totals 50', () => {
  checkAttempts(({ attempt }) =>
    expect(scoreAttempt({ ...attempt, answers: Array(20).fill(7) }).total).toBe(50),
  );
});

test('the total is the sum of the item scores on a scale of 0 to 100', () => {
  checkAttempts(({ itemScores, result }) => {
    expect(result.total).toBe(Math.round(((sumValues(itemScores) - 20) * 100) / 120));
  });
});

test('a subscale is scored from its own five items', () => {
  checkAttempts(({ attempt, itemScores, result }) => {
    for (const { id, questionIds } of questionCatalog[attempt.area]) {
      const sum = sumValues(
        itemScores.filter((_, index) => questionIds.includes(attempt.questionIds[index])),
      );
      expect(result.subscaleScores[id]).toBe(Math.round(((sum - 5) * 100) / 30));
    }
  });
});

test('recommends two or three distinct tools, each mapped to one of the lowest subscales', () => {
  checkAttempts(({ attempt: { area }, result: { subscaleScores, recommendedToolKinds } }) => {
    const recommendations = recommendTools(area, subscaleScores);
    const ascendingScores = Object.values(subscaleScores).sort((left, right) => left - right);
    expect([2, 3]).toContain(recommendations.length);
    expect(new Set(recommendedToolKinds).size).toBe(recommendations.length);
    recommendations.forEach(({ kind, subscaleId }, index) => {
      expect(subscaleScores[subscaleId]).toBe(ascendingScores[index]);
      expect(questionCatalog[area].find(({ id }) => id === subscaleId).toolKinds).toContain(kind);
    });
  });
});

test.each([
  [40, ['two_column', 'reality_test']],
  [37, ['two_column', 'reality_test', 'thought_record']],
])('with a third-lowest score of %i, subscales that share a first tool get %j', (score, expectedKinds) => {
  const scores = {
    deciding_with_care: 10,
    staying_open: 20,
    weighing_evidence: score,
    telling_cause_from_chance: 90,
  };
  expect(recommendTools('reasoning', scores).map(({ kind }) => kind)).toEqual(expectedKinds);
});
