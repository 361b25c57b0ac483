import { useTranslation } from 'react-i18next';
import { LoadError, RowsSkeleton } from '../../components/LoadStates';
import { PremiumPreview } from '../../components/PremiumPreview';
import { Screen } from '../../components/Screen';
import { useIsPremium } from '../../components/usePremium';
import { useSummariesUntil } from '../../components/useSummariesUntil';
import { useCore } from '../../core/CoreContext';
import { useFormatters } from '../../core/i18n/useFormatters';
import { Icon } from '../../ui/Icon';
import { Intro } from '../../ui/Intro';
import { RowGroup } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { AreaRow } from './AreaRow';
import { AREA_NAMES, AREAS, QUESTION_COUNT } from './areas';
import { findOrCreateAttempt, getAreaStatus, getResumeIndex } from './attempts';
import { useTestAction } from './useTestAction';

const hasResultInEveryArea = (summaries) =>
  AREA_NAMES.every((area) => getAreaStatus(summaries, area).lastResult);

export function TestsScreen({ navigation }) {
  const { t } = useTranslation();
  const { records } = useCore();
  const { formatDay } = useFormatters();
  const isPremium = useIsPremium();
  const runTestAction = useTestAction();
  const { summaries, status, isSettled, retry } = useSummariesUntil('attempts', hasResultInEveryArea);

  const openTest = (area) =>
    runTestAction(async () =>
      navigation.navigate('TestRun', { attemptId: await findOrCreateAttempt(records, area) }),
    );

  function getRowProps(area) {
    const { openAttempt, lastResult } = getAreaStatus(summaries, area);
    if (openAttempt) {
      const number = getResumeIndex(openAttempt.answerCount) + 1;
      return {
        subtitle: t('assessments.questionPosition', { number, total: QUESTION_COUNT }),
        accessibilityHint: t('common.continue'),
        trailing: <Tag text={t('common.continue')} color={AREAS[area].color} />,
      };
    }
    if (lastResult) {
      return {
        subtitle: formatDay(lastResult.completedAt),
        score: lastResult.total,
        onPress: () => navigation.navigate('TestResult', { attemptId: lastResult.id }),
      };
    }
    if (isPremium) return { subtitle: t(isSettled ? 'assessments.notTaken' : 'common.loading') };
    return {
      subtitle: t(`assessments.topics.${area}`),
      trailing: <Icon name="lock" size={20} color="textSecondary" />,
    };
  }

  const historyAction = {
    icon: 'history',
    label: t('assessments.history.title'),
    onPress: () => navigation.navigate('TestHistory'),
  };
  return (
    <Screen title={t('tabs.tests')} actions={[historyAction]}>
      <Intro title={t('assessments.introTitle')} message={t('assessments.introMessage')} />
      <PremiumPreview
        reason="tests"
        title={t('assessments.previewTitle')}
        message={t('assessments.previewMessage')}
      />
      {status === 'loading' && <RowsSkeleton rowCount={AREA_NAMES.length} />}
      {status === 'error' && <LoadError onRetry={retry} />}
      {status === 'ready' && (
        <RowGroup>
          {AREA_NAMES.map((area) => (
            <AreaRow key={area} area={area} onPress={() => openTest(area)} {...getRowProps(area)} />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
