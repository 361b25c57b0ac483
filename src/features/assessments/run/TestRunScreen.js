import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../../components/LoadStates';
import { Screen } from '../../../components/Screen';
import { useCore } from '../../../core/CoreContext';
import { useRecord } from '../../../core/records/useRecord';
import { createAttempt, updateOpenAttempt } from '../attempts';
import { UnfinishedNotice } from '../UnfinishedNotice';
import { useTestAction } from '../useTestAction';
import { Questionnaire } from './Questionnaire';

/** Returns the result of the run `attemptId` once this device or another has completed it, or null. */
function useRunResult(attemptId) {
  const { records } = useCore();
  const [result, setResult] = useState(null);
  useEffect(
    () =>
      records.subscribe((event) => {
        const savedResult = event.records.find(({ runId }) => runId === attemptId);
        if (savedResult) setResult(savedResult);
      }),
    [records, attemptId],
  );
  return result;
}

export function TestRunScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { records } = useCore();
  const { attemptId } = route.params;
  const { record: run, status, retry } = useRecord('attempts', attemptId);
  const result = useRunResult(attemptId);
  const isFocused = useIsFocused();
  const runTestAction = useTestAction();
  // The result stands in for its deleted run during the transition.
  const attempt = run ?? result;

  // `replace` acts on the focused screen, whichever screen calls it.
  useEffect(() => {
    if (result && isFocused) navigation.replace('TestResult', { attemptId: result.id, isNew: true });
  }, [navigation, result, isFocused]);

  // The new attempt is saved first, so a failed write leaves the current one open.
  async function restartAttempt() {
    const nextAttempt = await records.save('attempts', createAttempt(attempt.area, attempt.questionIds));
    navigation.setParams({ attemptId: nextAttempt.id });
    await updateOpenAttempt(records, attemptId, () => ({ state: 'abandoned' }));
  }

  if (!attempt) {
    return <RecordStateScreen title={t('tabs.tests')} leading="close" status={status} onRetry={retry} />;
  }
  if (attempt.state === 'abandoned') {
    return (
      <Screen title={t(`assessments.areas.${attempt.area}`)} leading="close">
        <UnfinishedNotice attempt={attempt} />
      </Screen>
    );
  }
  return <Questionnaire key={attemptId} attempt={attempt} onRestart={() => runTestAction(restartAttempt)} />;
}
