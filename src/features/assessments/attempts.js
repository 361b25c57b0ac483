import { listResults } from '../../core/assessments/results';
import { readSummariesUntil } from '../../core/records/readSummariesUntil';
import { QUESTION_COUNT } from './areas';
import { drawQuestions } from './drawQuestions';
import { scoreAttempt } from './scoring';

export const selectArea = (summaries, area) => summaries.filter((summary) => summary.area === area);

/**
 * Returns `{openAttempt, lastResult}` of `area` from `summaries` (newest first); either may be undefined.
 * Sync can bring several attempts in progress. Only the newest is open, and history lists the others.
 */
export function getAreaStatus(summaries, area) {
  const areaSummaries = selectArea(summaries, area);
  const results = listResults(areaSummaries);
  // A result has the start date of its run, which remains if the process dies before deleting it.
  const isOpen = ({ state, date }) =>
    state === 'in_progress' && results.every((result) => result.date < date);
  return { openAttempt: areaSummaries.find(isOpen), lastResult: results[0] };
}

/** Returns the index of the question at which a run with `answerCount` answers resumes. */
export const getResumeIndex = (answerCount) => Math.min(answerCount, QUESTION_COUNT - 1);

export function createAttempt(area, previousQuestionIds, random) {
  return {
    area,
    state: 'in_progress',
    questionIds: drawQuestions(area, previousQuestionIds, random),
    answers: [],
  };
}

export function completeAttempt(attempt, answers, now) {
  const answeredAttempt = { ...attempt, answers };
  return {
    ...answeredAttempt,
    ...scoreAttempt(answeredAttempt),
    state: 'completed',
    completedAt: now.toISOString(),
  };
}

/** Applies `getChanges(attempt)` only while the stored attempt is in progress: sync may have ended it. */
export function updateOpenAttempt(records, attemptId, getChanges) {
  return records.update('attempts', attemptId, (attempt) =>
    attempt.state === 'in_progress' ? getChanges(attempt) : {},
  );
}

/**
 * Stores the result of `run` as the record `resultId`, and then deletes `run`. The last write wins for a
 * record, so under the id of `run` an answer from an offline device could replace the result.
 */
export async function saveResult(records, run, answers, resultId) {
  await records.save('attempts', {
    ...completeAttempt(run, answers, new Date()),
    id: resultId,
    runId: run.id,
  });
  await records.remove('attempts', run.id);
}

/** Returns the id of the open attempt of `area`, after creating one if there is none. */
export async function findOrCreateAttempt(records, area) {
  const hasAttempt = (summaries) => summaries.some((summary) => summary.area === area);
  const summaries = selectArea(await readSummariesUntil(records, 'attempts', hasAttempt), area);
  const { openAttempt } = getAreaStatus(summaries, area);
  if (openAttempt) return openAttempt.id;
  const previousIds = summaries.slice(0, 1).map(({ id }) => id);
  const [previousAttempt] = await records.getMany('attempts', previousIds);
  return (await records.save('attempts', createAttempt(area, previousAttempt?.questionIds ?? []))).id;
}
