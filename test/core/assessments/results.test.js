import { findPreviousResult, getScoreLevel } from '../../../src/core/assessments/results';

test.each([
  [39, 'low'],
  [40, 'middle'],
  [69, 'middle'],
  [70, 'high'],
])('a score of %i is %s', (score, expectedLevel) => {
  expect(getScoreLevel(score)).toBe(expectedLevel);
});

test('the previous result is the one of the same area that was completed last before the attempt', () => {
  const createResult = (area, day) => ({ area, state: 'completed', completedAt: `2025-01-0${day}` });
  const attempt = createResult('reasoning', 5);
  const expectedResult = createResult('reasoning', 3);
  const summaries = [
    createResult('reasoning', 6),
    attempt,
    { area: 'reasoning', state: 'abandoned' },
    createResult('psychological', 4),
    createResult('reasoning', 2),
    expectedResult,
  ];
  expect(findPreviousResult(summaries, attempt)).toBe(expectedResult);
});
