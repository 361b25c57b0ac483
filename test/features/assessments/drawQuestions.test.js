import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/samples/attempts';
import { AREA_NAMES } from '../../../src/features/assessments/areas';
import { drawQuestions } from '../../../src/features/assessments/drawQuestions';
import questionCatalog from '../../../src/features/assessments/questionCatalog.json';

const RETAKE_COUNT = 4;
const countShared = (leftIds, rightIds) => leftIds.filter((id) => rightIds.includes(id)).length;

/** Calls `check({subscales, ids, previousIds})` for each draw of many seeded chains of retakes. */
function checkDraws(check) {
  const property = fc.property(
    fc.constantFrom(...AREA_NAMES),
    fc.integer({ min: 1, max: 1e6 }),
    (area, seed) => {
      const random = createSeededRandom(seed);
      let previousIds = [];
      for (let index = 0; index < RETAKE_COUNT; index += 1) {
        const ids = drawQuestions(area, previousIds, random);
        check({ subscales: questionCatalog[area], ids, previousIds });
        previousIds = ids;
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
}

test('draws 20 distinct questions, five from each subscale', () => {
  checkDraws(({ subscales, ids }) => {
    expect(ids).toHaveLength(20);
    expect(subscales.map(({ questionIds }) => countShared(questionIds, ids))).toEqual([5, 5, 5, 5]);
  });
});

test('repeats no question of the previous attempt', () => {
  checkDraws(({ ids, previousIds }) => expect(countShared(ids, previousIds)).toBe(0));
});

test('reverses two or three questions of each subscale, and ten in all', () => {
  checkDraws(({ subscales, ids }) => {
    expect(subscales.map(({ reversedIds }) => countShared(reversedIds, ids)).sort()).toEqual([2, 2, 3, 3]);
  });
});

test('never asks two questions of one subscale in a row', () => {
  checkDraws(({ subscales, ids }) => {
    const indexes = ids.map((id) => subscales.findIndex(({ questionIds }) => questionIds.includes(id)));
    expect(indexes.filter((value, index) => value === indexes[index - 1])).toEqual([]);
  });
});

test('any question of the bank can come first', () => {
  const random = createSeededRandom(1);
  const firstIds = Array.from({ length: 1000 }, () => drawQuestions('reasoning', [], random)[0]);
  expect(new Set(firstIds).size).toBe(48);
});
