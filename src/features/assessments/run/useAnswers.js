import { useState } from 'react';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { completeAttempt, updateOpenAttempt } from '../attempts';

/** Local answers win, and answers that sync added beyond them are kept. */
const mergeAnswers = (localAnswers, attempt) => [
  ...localAnswers,
  ...attempt.answers.slice(localAnswers.length),
];

/** Shows each answer at once and saves it. An answer whose write failed is part of the next write. */
export function useAnswers(attempt) {
  const { records } = useCore();
  const runStorageAction = useStorageAction();
  const [localAnswers, setLocalAnswers] = useState([]);
  const answers = mergeAnswers(localAnswers, attempt);
  const saveChanges = (getChanges) =>
    runStorageAction(() => updateOpenAttempt(records, attempt.id, getChanges));

  function setAnswer(questionIndex, answer) {
    const nextAnswers = [...answers];
    nextAnswers[questionIndex] = answer;
    setLocalAnswers(nextAnswers);
    saveChanges((storedAttempt) => ({ answers: mergeAnswers(nextAnswers, storedAttempt) }));
  }

  const submitAnswers = () =>
    saveChanges((storedAttempt) => completeAttempt(storedAttempt, answers, new Date()));

  return { answers, setAnswer, submitAnswers };
}
