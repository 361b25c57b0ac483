import {
  createRunRecord,
  getBreathingPosition,
  getElapsedMs,
  getEndDate,
  pauseRun,
  resumeRun,
  startRun,
  stopRun,
} from '../../../src/features/tools/runs/run';

const run = startRun({ id: 'a', kind: 'breathing', payload: { cycleCount: 2 } }, 38, 1000);

test.each([
  [0, 'inhale', 4, 0],
  [3, 'inhale', 1, 0],
  [4, 'hold', 7, 0],
  [11, 'exhale', 8, 0],
  [18, 'exhale', 1, 0],
  [19, 'inhale', 4, 1],
])(
  'second %i is %s with %i s left after %i cycles',
  (elapsedSec, phaseName, remainingSec, completedCycleCount) => {
    expect(getBreathingPosition(elapsedSec)).toEqual({ phaseName, remainingSec, completedCycleCount });
  },
);

test('a pause is not counted', () => {
  expect(getElapsedMs(resumeRun(pauseRun(run, 6000), 60_000), 62_000)).toBe(7000);
});

test('a pause postpones the end date', () => {
  const pausedRun = pauseRun(run, 6000);
  expect(getEndDate(pausedRun)).toBeNull();
  expect(getEndDate(resumeRun(pausedRun, 60_000))).toEqual(new Date(93_000));
});

test('the elapsed time stays between zero and the total', () => {
  expect([getElapsedMs(run, 0), getElapsedMs(run, 1e9)]).toEqual([0, 38_000]);
});

test('a stopped run records its real duration and whole cycles', () => {
  expect(createRunRecord(stopRun(run, 26_900), 1e9)).toMatchObject({
    state: 'done',
    durationSec: 25,
    payload: { cycleCount: 2, completedCycleCount: 1 },
  });
});
