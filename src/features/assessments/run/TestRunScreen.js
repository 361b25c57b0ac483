import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../../components/LoadStates';
import { Screen } from '../../../components/Screen';
import { useCore } from '../../../core/CoreContext';
import { useRecord } from '../../../core/records/useRecord';
import { createAttempt, updateOpenAttempt } from '../attempts';
import { UnfinishedNotice } from '../UnfinishedNotice';
import { useTestAction } from '../useTestAction';
import { Questionnaire } from './Questionnaire';

export function TestRunScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { records } = useCore();
  const { attemptId } = route.params;
  const { record: attempt, status, retry } = useRecord('attempts', attemptId);
  const runTestAction = useTestAction();

  // Follows the record rather than the last button, because another device can complete the attempt too.
  const isCompleted = attempt?.state === 'completed';
  useEffect(() => {
    if (isCompleted) navigation.replace('TestResult', { attemptId, isNew: true });
  }, [navigation, attemptId, isCompleted]);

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
