import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { LoadError, RowsSkeleton } from '../../../components/LoadStates';
import { useSummaries } from '../../../core/records/useSummaries';
import { fromLocalDateKey } from '../../../core/utilities/localDate';
import { EmptyState } from '../../../ui/EmptyState';
import { SectionTitle } from '../../../ui/SectionTitle';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SessionRow } from '../session/SessionRow';
import { useToday } from '../useToday';
import { PeriodOverview } from './PeriodOverview';
import { getPeriodStart, PERIODS } from './statistics';

/** Follows the session summaries, and loads older months until they reach back to `startDate`. */
function useSummariesSince(startDate) {
  const source = useSummaries('sessions', 1);
  const { summaries, isComplete, status } = source;
  const isCovered = isComplete || summaries[summaries.length - 1]?.date < startDate.toISOString();
  const loadMore = useEffectEvent(() => source.loadMore());
  useEffect(() => {
    if (status === 'ready' && !isCovered) loadMore();
  }, [status, isCovered, summaries.length]);
  return { source, isCovered };
}

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const todayKey = useToday();
  const [periodName, setPeriodName] = useState('month');
  const { source, isCovered } = useSummariesSince(getPeriodStart(periodName, fromLocalDateKey(todayKey)));
  const { summaries, status } = source;

  const header = summaries.length > 0 && (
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
      {isCovered && <PeriodOverview summaries={summaries} periodName={periodName} todayKey={todayKey} />}
      {!isCovered && status === 'ready' && <RowsSkeleton />}
      {!isCovered && status === 'error' && <LoadError onRetry={source.retry} />}
      <SectionTitle title={t('tools.progress.sessions')} />
    </>
  );

  return (
    <ListScreen
      title={t('tools.progress.title')}
      actions={[{ icon: 'share', label: t('common.share'), onPress: () => navigation.navigate('Export') }]}
      source={source}
      items={summaries}
      header={header}
      renderRow={(summary) => <SessionRow summary={summary} todayKey={todayKey} />}
      empty={
        <EmptyState
          icon="chart"
          title={t('tools.progress.emptyTitle')}
          message={t('tools.progress.emptyMessage')}
          action={{ label: t('tools.progress.emptyAction'), onPress: () => navigation.goBack() }}
        />
      }
    />
  );
}
