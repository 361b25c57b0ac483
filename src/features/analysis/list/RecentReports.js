import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InfoRows } from '../../../components/InfoRows';
import { LoadError } from '../../../components/LoadStates';
import { useSummaries } from '../../../core/records/useSummaries';
import { RowGroup } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { ReportRow } from './ReportRow';

const RECENT_COUNT = 3;
const STEPS = [
  { name: 'choose', icon: 'image' },
  { name: 'check', icon: 'edit' },
  { name: 'read', icon: 'analyse' },
];

/** The latest reports or, before the first one, how an analysis works. */
export function RecentReports() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summaries, status, retry } = useSummaries('reports', RECENT_COUNT);
  if (status === 'loading') return null;
  if (status === 'error') return <LoadError onRetry={retry} />;

  if (summaries.length === 0) {
    return (
      <>
        <SectionTitle title={t('analysis.steps.title')} />
        <InfoRows keyPrefix="analysis.steps" points={STEPS} />
      </>
    );
  }

  return (
    <>
      <SectionTitle
        title={t('analysis.list.recent')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('ReportList') }}
      />
      <RowGroup>
        {summaries.slice(0, RECENT_COUNT).map((summary) => (
          <ReportRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </>
  );
}
