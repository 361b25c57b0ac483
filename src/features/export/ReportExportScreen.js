import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../components/LoadStates';
import { useRecord } from '../../core/records/useRecord';
import { Row, RowGroup, SwitchRow } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Tile } from '../../ui/Tile';
import { createReportDocument } from './documents/createReportDocument';
import { ExportForm } from './ExportForm';

export function ReportExportScreen({ route }) {
  const { t } = useTranslation();
  const { record: report, status, retry } = useRecord('reports', route.params.reportId);
  const [includesSourceText, setIncludesSourceText] = useState(true);
  if (!report) return <RecordStateScreen title={t('export.title')} status={status} onRetry={retry} />;

  const { score, band, dominantPattern, quotes } = report;
  return (
    <ExportForm createDocument={(context) => createReportDocument(report, { includesSourceText }, context)}>
      <SectionTitle title={t('export.contentsTitle')} />
      <RowGroup>
        <SwitchRow
          icon="note"
          title={t('export.report.sourceText')}
          subtitle={t('export.report.sourceTextHint')}
          isOn={includesSourceText}
          onChange={setIncludesSourceText}
        />
        <Row
          leading={<Tile text={score} color={band} />}
          title={t('export.report.summary')}
          subtitle={`${t(`toxicity.bandLabels.${band}`)} · ${t(`toxicity.patterns.${dominantPattern}`)}`}
        />
        {quotes.length > 0 && (
          <Row
            icon="analyse"
            title={t('toxicity.quotesTitle')}
            subtitle={t('export.report.quoteCount', { count: quotes.length })}
          />
        )}
      </RowGroup>
    </ExportForm>
  );
}
