import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { TextField } from '../../../components/TextField';
import { useGoBack } from '../../../components/useGoBack';
import { useSummaries } from '../../../core/records/useSummaries';
import { EmptyState } from '../../../ui/EmptyState';
import { ReportRow } from './ReportRow';
import { useReportSearch } from './useReportSearch';

const QUERY_MAX_LENGTH = 100;

const renderReportRow = (summary) => <ReportRow summary={summary} />;

export function ReportListScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [query, setQuery] = useState('');
  const source = useSummaries('reports');
  const search = useReportSearch(query, source.summaries);

  const searchField = (source.summaries.length > 0 || search) && (
    <TextField
      label={t('analysis.list.search')}
      placeholder={t('analysis.list.search')}
      isLabelHidden
      returnKeyType="search"
      maxLength={QUERY_MAX_LENGTH}
      value={query}
      onChangeText={setQuery}
    />
  );
  const emptyState = search ? (
    <EmptyState
      icon="search"
      title={t('analysis.list.noMatches')}
      action={{ label: t('analysis.list.clearSearch'), variant: 'tinted', onPress: () => setQuery('') }}
    />
  ) : (
    <EmptyState
      icon="analyse"
      title={t('analysis.list.empty')}
      action={{ label: t('analysis.list.start'), onPress: goBack }}
    />
  );

  return (
    <ListScreen
      title={t('analysis.list.title')}
      header={searchField}
      source={search ?? source}
      items={search?.matches ?? source.summaries}
      renderRow={renderReportRow}
      empty={emptyState}
    />
  );
}
