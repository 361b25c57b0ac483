import { useState } from 'react';
import { useExclusiveAction } from '../../../components/useExclusiveAction';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { createRecordId } from '../../../core/records/createRecordRepository';
import { saveResult, updateOpenAttempt } from '../attempts';

/** Local answers win, and answers that sync added beyond them are kept. */
const mergeAnswers = (localAnswers, attempt) => [
  ...localAnswers,
  ...attempt.answers.slice(localAnswers.length),
];

/** Shows each answer at once and saves it. An answer whose write failed is part of the next write. */
export function useAnswers(attempt) {
  const { records } = useCore();
  const runStorageAction = useStorageAction();
  const runExclusively = useExclusiveAction();
  const [resultId] = useState(createRecordId);
  const [localAnswers, setLocalAnswers] = useState([]);
  const answers = mergeAnswers(localAnswers, attempt);

  function setAnswer(questionIndex, answer) {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = answer;
    setLocalAnswers(nextAnswers);
    const getChanges = (storedAttempt) => ({ answers: mergeAnswers(nextAnswers, storedAttempt) });
    runStorageAction(() => updateOpenAttempt(records, attempt.id, getChanges));
  }

  const submitAnswers = () =>
    runExclusively(() => runStorageAction(() => saveResult(records, attempt, answers, resultId)));

  return { answers, setAnswer, submitAnswers };
}
