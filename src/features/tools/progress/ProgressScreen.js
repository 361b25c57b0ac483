import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { LoadError, RowsSkeleton } from '../../../components/LoadStates';
import { useGoBack } from '../../../components/useGoBack';
import { useSummariesUntil, useSummaryList } from '../../../components/useSummariesUntil';
import { fromLocalDateKey } from '../../../core/utilities/localDate';
import { EmptyState } from '../../../ui/EmptyState';
import { SectionTitle } from '../../../ui/SectionTitle';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SessionRow } from '../session/SessionRow';
import { useToday } from '../useToday';
import { PeriodOverview } from './PeriodOverview';
import { getPeriodStart, PERIODS } from './statistics';

const includeAll = () => true;

/** Shows the period once its summaries are loaded, since a part of them would give wrong totals. */
function LoadedPeriod({ periodName, todayKey }) {
  const startTimestamp = getPeriodStart(periodName, fromLocalDateKey(todayKey)).toISOString();
  const coversPeriod = useCallback(
    (summaries) => summaries[summaries.length - 1]?.date < startTimestamp,
    [startTimestamp],
  );
  const { summaries, isSettled, status, retry } = useSummariesUntil('sessions', coversPeriod);
  if (isSettled) return <PeriodOverview summaries={summaries} periodName={periodName} todayKey={todayKey} />;
  return status === 'error' ? <LoadError onRetry={retry} /> : <RowsSkeleton />;
}

export function ProgressScreen({ navigation }) {
  const goBack = useGoBack();
  const { t } = useTranslation();
  const todayKey = useToday();
  const [periodName, setPeriodName] = useState('month');
  const source = useSummaryList('sessions', includeAll);

  const header = source.items.length > 0 && (
    <>
      <SegmentedControl
        label={t('tools.progress.period')}
        options={Object.keys(PERIODS).map((value) => ({
          value,
          label: t(`tools.progress.periods.${value}`),
        }))}
        value={periodName}
        onChange={setPeriodName}
      />
      <LoadedPeriod periodName={periodName} todayKey={todayKey} />
      <SectionTitle title={t('tools.progress.sessions')} />
    </>
  );
  const exportAction = source.items.length > 0 && {
    icon: 'share',
    label: t('assessments.history.export'),
    onPress: () => navigation.navigate('Export'),
  };

  return (
    <ListScreen
      title={t('tools.progress.title')}
      actions={[exportAction]}
      source={source}
      items={source.items}
      header={header}
      renderRow={(summary) => <SessionRow summary={summary} todayKey={todayKey} />}
      empty={
        <EmptyState
          icon="chart"
          title={t('tools.progress.emptyTitle')}
          message={t('tools.progress.emptyMessage')}
          action={{ label: t('tools.progress.emptyAction'), onPress: goBack }}
        />
      }
    />
  );
}
