import { useTranslation } from 'react-i18next';
import { RecordScreen } from '../../../components/RecordScreen';
import { TOOL_KINDS } from '../../../components/toolKinds';
import { useRequirePremium } from '../../../components/usePremium';
import { useCore } from '../../../core/CoreContext';
import { Button } from '../../../ui/Button';
import { findOrCreateAttempt } from '../attempts';
import { UnfinishedNotice } from '../UnfinishedNotice';
import { useTestAction } from '../useTestAction';
import { ResultContent } from './ResultContent';

/** Shows any attempt. `isNew` marks one that was just completed, which needs no "Take again". */
export function TestResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { records } = useCore();
  const { attemptId, isNew } = route.params;
  const requirePremium = useRequirePremium();
  const runTestAction = useTestAction();

  async function openTool(kind) {
    if (await requirePremium('tools'))
      navigation.navigate(TOOL_KINDS[kind].routeName, { linkedAttemptId: attemptId });
  }

  const continueTest = () => runTestAction(() => navigation.replace('TestRun', { attemptId }));
  const retakeTest = (area) =>
    runTestAction(async () => {
      const openAttemptId = await findOrCreateAttempt(records, area);
      if (navigation.isFocused()) navigation.replace('TestRun', { attemptId: openAttemptId });
    });

  function renderFooter({ state, area, recommendedToolKinds }) {
    if (state === 'in_progress') return <Button label={t('common.continue')} onPress={continueTest} />;
    if (state !== 'completed') return null;
    if (!isNew) return <Button label={t('assessments.takeAgain')} onPress={() => retakeTest(area)} />;
    const [kind] = recommendedToolKinds;
    return <Button label={t(`assessments.result.startTool.${kind}`)} onPress={() => openTool(kind)} />;
  }

  return (
    <RecordScreen
      collection="attempts"
      id={attemptId}
      title={t('assessments.result.title')}
      getTitle={({ area }) => t(`assessments.areas.${area}`)}
      deleteTitle={t('assessments.result.deleteTitle')}
      deleteMessage={t('assessments.result.deleteMessage')}
      renderFooter={renderFooter}
    >
      {(attempt) =>
        attempt.state === 'completed' ? (
          <ResultContent attempt={attempt} onOpenTool={openTool} />
        ) : (
          <UnfinishedNotice attempt={attempt} />
        )
      }
    </RecordScreen>
  );
}
