import { createCompletedAttempt, createOpenAttempt } from '../../../dev/samples/attempts';
import {
  findOrCreateAttempt,
  saveResult,
  updateOpenAttempt,
} from '../../../src/features/assessments/attempts';
import { loadTestCore } from '../../support/loadTestCore';

const AREA = 'reasoning';
const getDate = (day) => new Date(Date.UTC(2025, 0, day));
const createOpen = (id, day) => ({ ...createOpenAttempt(AREA, 3, getDate(day)), id });
const createCompleted = (id, day) => ({ ...createCompletedAttempt(AREA, () => 5, getDate(day)), id });

async function loadRecords(attempts) {
  return (await loadTestCore({ records: { attempts } })).core.records;
}

test('of two attempts in progress, the newer resumes and the older is kept', async () => {
  const records = await loadRecords([createOpen('older', 1), createOpen('newer', 2)]);
  expect(await findOrCreateAttempt(records, AREA)).toBe('newer');
  expect((await records.get('attempts', 'older')).state).toBe('in_progress');
});

test('an attempt in progress that is older than the last result does not block a retake', async () => {
  const records = await loadRecords([createOpen('older', 1), createCompleted('result', 2)]);
  const attempt = await records.get('attempts', await findOrCreateAttempt(records, AREA));
  expect(attempt).toMatchObject({ state: 'in_progress', answers: [] });
});

test('a new attempt avoids the questions of an abandoned previous one', async () => {
  const abandonedAttempt = { ...createOpen('abandoned', 2), state: 'abandoned' };
  const records = await loadRecords([createCompleted('result', 1), abandonedAttempt]);
  const { questionIds } = await records.get('attempts', await findOrCreateAttempt(records, AREA));
  expect(questionIds.filter((id) => abandonedAttempt.questionIds.includes(id))).toEqual([]);
});

test('a late answer does not change an abandoned attempt', async () => {
  const attempt = { ...createOpen('run', 1), state: 'abandoned' };
  const records = await loadRecords([attempt]);
  await updateOpenAttempt(records, 'run', () => ({ answers: [1] }));
  expect(await records.get('attempts', 'run')).toMatchObject(attempt);
});

test('a run that could not be deleted after its result was saved does not resume', async () => {
  const run = createOpen('run', 1);
  const records = await loadRecords([run]);
  jest.spyOn(records, 'remove').mockRejectedValue(new Error('Disk full'));
  await expect(saveResult(records, run, Array(20).fill(4), 'result')).rejects.toThrow('Disk full');
  expect(await findOrCreateAttempt(records, AREA)).not.toBe('run');
});
