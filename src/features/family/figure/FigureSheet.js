import { useTranslation } from 'react-i18next';
import { LoadError } from '../../../components/LoadStates';
import { Sheet } from '../../../components/Sheet';
import { useRecord } from '../../../core/records/useRecord';
import { Paragraph } from '../../../ui/Paragraph';
import { COLLECTION } from '../model/mapRecords';
import { FigureForm, FigureFormFooter } from './FigureForm';
import { useFigureForm } from './useFigureForm';

/** Edits the figure `figureId`, or adds one without it. */
export function FigureSheet({ isOpen, mapId, figureId, onClose }) {
  const { t } = useTranslation();
  const { record, status, retry } = useRecord(COLLECTION, figureId);
  const form = useFigureForm({ mapId, figure: record, onClose });
  const isEditable = !figureId || Boolean(record);

  function renderContent() {
    if (isEditable) return <FigureForm key={figureId} form={form} figure={record} />;
    if (status === 'error') return <LoadError onRetry={retry} />;
    return <Paragraph>{t('common.missingMessage')}</Paragraph>;
  }

  return (
    <Sheet
      isOpen={isOpen && status !== 'loading'}
      title={t(figureId ? 'family.figure.edit' : 'family.figure.add')}
      footer={isEditable && <FigureFormFooter form={form} />}
      onClose={form.closeForm}
    >
      {renderContent()}
    </Sheet>
  );
}
