import { useTranslation } from 'react-i18next';
import { RecordScreen } from '../../../components/RecordScreen';
import { DraftReplyButton } from './DraftReplyButton';
import { getReplyQuote } from './reportAdvice';
import { ReportContent } from './ReportContent';

function renderFooter(report) {
  const quote = getReplyQuote(report);
  return quote && <DraftReplyButton quote={quote} />;
}

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  return (
    <RecordScreen
      collection="reports"
      id={reportId}
      title={t('analysis.report.title')}
      deleteTitle={t('analysis.report.deleteTitle')}
      deleteMessage={t('analysis.report.deleteMessage')}
      actions={[
        {
          icon: 'share',
          label: t('analysis.report.export'),
          onPress: () => navigation.navigate('ReportExport', { reportId }),
        },
      ]}
      renderFooter={renderFooter}
    >
      {(report) => <ReportContent report={report} />}
    </RecordScreen>
  );
}
