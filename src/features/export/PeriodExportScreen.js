import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { useSummaries } from '../../core/records/useSummaries';
import { EmptyState } from '../../ui/EmptyState';
import { listEntries } from './period';
import { PeriodExportForm } from './PeriodExportForm';

export function PeriodExportScreen({ navigation }) {
  const { t } = useTranslation();
  const attempts = useSummaries('attempts', Infinity);
  const sessions = useSummaries('sessions', Infinity);
  const entries = useMemo(
    () => listEntries(attempts.summaries, sessions.summaries),
    [attempts.summaries, sessions.summaries],
  );
  const title = t('export.title');

  const pendingSource = [attempts, sessions].find(({ isComplete }) => !isComplete);
  if (pendingSource) {
    const status = pendingSource.status === 'error' ? 'error' : 'loading';
    return <RecordStateScreen title={title} status={status} onRetry={pendingSource.retry} />;
  }
  if (entries.attempts.length + entries.sessions.length > 0) return <PeriodExportForm entries={entries} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon="share"
        title={t('export.period.emptyTitle')}
        message={t('export.period.emptyMessage')}
        action={{
          label: t('assessments.history.chooseTest'),
          onPress: () => navigation.popTo('Home', { screen: 'Tests' }),
        }}
      />
    </Screen>
  );
}
